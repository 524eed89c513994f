export function SyncBanner(_props: { className?: string }) {
  return null;
}
