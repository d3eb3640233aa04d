import { View } from 'react-native';

import { ListItem, type ListItemProps } from './ListItem';
import { createThemedStyles, radii } from './theme';
import { Touchable } from './Touchable';

interface RadioOptionProps extends Pick<ListItemProps, 'icon' | 'title' | 'description'> {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioOption({ isSelected, onSelect, ...itemProps }: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <ListItem {...itemProps} isHighlighted={isSelected}>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      </ListItem>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { width: 22, height: 22, borderRadius: radii.full, borderWidth: 2, borderColor: colors.inputBorder },
  selectedIndicator: { borderWidth: 7, borderColor: colors.textPrimary },
}));
