import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Chip} from '../../components/Chip';

interface SuggestionChipsProps {
  suggestions: readonly {label: string; onPress(): void}[];
}

export function SuggestionChips({suggestions}: SuggestionChipsProps) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {suggestions.map(suggestion => (
        <View key={suggestion.label} style={styles.chip}>
          <Chip isFilled {...suggestion} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends to the edges of the sheet.
  scrollView: {marginHorizontal: -16, marginTop: -8, marginBottom: -4},
  chips: {gap: 8, paddingHorizontal: 16},
  chip: {maxWidth: 260},
});
