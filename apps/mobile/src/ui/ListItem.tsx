import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from './icons';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export interface ListItemProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  isHighlighted?: boolean;
  /** Shrinks a title that must not wrap, such as a number. */
  hasSingleLineTitle?: boolean;
  /** The trailing controls. */
  children?: ReactNode;
}

export function ListItem({ icon, title, description, isHighlighted, hasSingleLineTitle, children }: ListItemProps) {
  return (
    <Row gap={12} style={styles.item}>
      {icon && <IconTile icon={icon} isHighlighted={isHighlighted} />}
      <View style={styles.text}>
        <Text
          variant="label"
          numberOfLines={hasSingleLineTitle ? 1 : undefined}
          adjustsFontSizeToFit={hasSingleLineTitle}
        >
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: 12 }, text: { flex: 1 } });
