import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="caption"
      weight="bold"
      color="textMuted"
      className="px-1 pt-2 uppercase tracking-[0.6px]"
    >
      {title}
    </AppText>
  );
}
