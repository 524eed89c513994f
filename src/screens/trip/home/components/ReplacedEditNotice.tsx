import truncate from 'lodash/truncate';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { TextButton } from '@/components/common/TextButton';
import { describeRecord } from '@/components/history/describeRecord';
import { useHistoryContext, type HistoryContext } from '@/components/history/useHistoryContext';
import { selectVersion } from '@/domain/history/entries';
import type { ReplacedEdit } from '@/domain/history/replacedEdits';
import type { TripData } from '@/domain/tripData';
import { useSheet } from '@/hooks/useSheet';

import { useReplacedEdits } from '../hooks/useReplacedEdits';
import { ReplacedEditSheet } from './ReplacedEditSheet';

/** The banner does not scroll, so a long name or title is shortened. The sheet shows it whole. */
const TRUNCATION = { length: 24, separator: ' ', omission: '…' };

function describeEdit(context: HistoryContext, edit: ReplacedEdit): string {
  return context.t('history.replaced.notice', {
    name: truncate(context.names.getName(edit.replacedBy.authorId), TRUNCATION),
    title: truncate(describeRecord(context, selectVersion(edit, 'revision')).title, TRUNCATION),
  });
}

/** Tells the user that a concurrent change overwrote theirs. Review opens the newest one. */
export function ReplacedEditNotice({ tripData }: { tripData: TripData }) {
  const context = useHistoryContext(tripData);
  const { t } = context;
  const { edits, dismissEdits } = useReplacedEdits(tripData);
  const reviewSheet = useSheet<ReplacedEdit>();
  const [newestEdit] = edits;

  return (
    <>
      {newestEdit && (
        <Banner
          icon={ArrowsRightLeftIcon}
          tone="accent"
          className="mx-4 mt-3 pr-0"
          message={
            edits.length === 1
              ? describeEdit(context, newestEdit)
              : t('history.replaced.noticeForSeveral', { total: edits.length })
          }
          trailing={
            <>
              <TextButton
                label={t('history.replaced.review')}
                onPress={() => reviewSheet.open(newestEdit)}
              />
              <IconButton
                icon={XMarkIcon}
                label={t('common.dismiss')}
                variant="plain"
                color="accent"
                className="-ml-2"
                onPress={() => dismissEdits(edits)}
              />
            </>
          }
        />
      )}
      {reviewSheet.value && (
        <ReplacedEditSheet
          {...reviewSheet.controls}
          context={context}
          edit={reviewSheet.value}
          onKeepCurrent={(edit) => dismissEdits([edit])}
        />
      )}
    </>
  );
}
