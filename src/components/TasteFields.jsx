import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {BudgetBandPicker} from './BudgetBandPicker';
import {excludeTerms, TermPicker} from './TermPicker';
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

/** Edits a taste profile's budget, likes and dislikes. Adding a term removes it from the other list. */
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
          onDraftChange={likes => onChange({...taste, likes})}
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
          onDraftChange={dislikes => onChange({...taste, dislikes})}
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
