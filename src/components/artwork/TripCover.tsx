import type { CoverId } from '@/domain/schemas/fields';

import { COVER_SCENES } from './coverScenes';
import { SceneView } from './SceneView';

export function TripCover({ coverId, className }: { coverId: CoverId; className: string }) {
  return <SceneView scene={COVER_SCENES[coverId]} className={className} />;
}
