import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {BudgetBandPicker} from './BudgetBandPicker';
import {TermPicker} from './TermPicker';
import {Text} from './Text';

const SUGGESTED_LIKES = ['oak', 'linen', 'stoneware', 'brass', 'green', 'blue'];
const SUGGESTED_DISLIKES = ['leather', 'plastic', 'pink', 'gold'];

function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function excludeTerms(terms, excludedTerms) {
  return terms.filter(term => !excludedTerms.includes(term));
}

/** Edits a taste profile's budget, likes and dislikes. A term is never in both lists. */
export function TasteFields({taste, onChange}) {
  return (
    <>
      <Section title="What you usually spend on one thing">
        <BudgetBandPicker
          budget={taste}
          onChange={budget => onChange({...taste, ...budget})}
        />
      </Section>
      <Section title="Things you like">
        <TermPicker
          terms={taste.likes}
          suggestions={SUGGESTED_LIKES}
          inputLabel="Add something you like"
          onChange={likes =>
            onChange({
              ...taste,
              likes,
              dislikes: excludeTerms(taste.dislikes, likes),
            })
          }
        />
      </Section>
      <Section title="Things you’d rather not see">
        <TermPicker
          terms={taste.dislikes}
          suggestions={SUGGESTED_DISLIKES}
          inputLabel="Add something to avoid"
          onChange={dislikes =>
            onChange({
              ...taste,
              dislikes,
              likes: excludeTerms(taste.likes, dislikes),
            })
          }
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, paddingTop: spacing.sm},
});
