import { Text } from './Text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {title}
    </Text>
  );
}
