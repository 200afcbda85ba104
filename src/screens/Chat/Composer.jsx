import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {ActionBar} from '../../components/ActionBar';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';
import {formatPenceShort} from '../../utils/money';
import {BudgetSheet} from './BudgetSheet';
import {GiftSheet} from './GiftSheet';
import {MessageField} from './MessageField';

function describeBudget(budgetMaxPence) {
  return `Under ${formatPenceShort(budgetMaxPence)}`;
}

/**
 * The message field, the budget field and the gift toggle. The last two show what `reply`
 * understood, or a change that is waiting to go with the next message.
 */
export function Composer({reply, refinements = [], startsWithGift, onSend}) {
  const [text, setText] = useState('');
  const [changes, setChanges] = useState(startsWithGift ? {isGift: true} : {});
  const [openSheet, setOpenSheet] = useState(startsWithGift ? 'gift' : null);
  const {budgetMaxPence, isGift, recipientNotes} = {
    budgetMaxPence: reply?.budgetMaxPence,
    isGift: Boolean(reply?.gift),
    recipientNotes: reply?.gift?.recipientNotes ?? '',
    ...changes,
  };
  const hasDraft = text.trim() !== '';

  function sendWithChanges(fields) {
    onSend({...changes, ...fields});
    setChanges({});
    Keyboard.dismiss();
  }

  function sendDraft() {
    sendWithChanges({text: text.trim()});
    setText('');
  }

  function saveBudget(pence) {
    setOpenSheet(null);
    if (pence === null && reply?.budgetMaxPence) {
      sendWithChanges({
        text: 'Any price',
        removedConstraint: 'budget',
        budgetMaxPence: null,
      });
    } else if (pence !== null && reply && !hasDraft) {
      sendWithChanges({text: describeBudget(pence), budgetMaxPence: pence});
    } else {
      setChanges({...changes, budgetMaxPence: pence});
    }
  }

  function saveGift(fields) {
    setOpenSheet(null);
    if (hasDraft || !(fields.isGift || reply?.gift)) {
      setChanges({...changes, ...fields});
    } else {
      const summary = fields.isGift ? 'It’s a gift' : 'It’s not a gift';
      sendWithChanges({
        ...fields,
        text: [summary, fields.recipientNotes].filter(Boolean).join('. '),
      });
    }
  }

  return (
    <ActionBar style={styles.bar}>
      <ChipGroup isScrollable>
        <Chip
          icon="currency-gbp"
          label={budgetMaxPence ? describeBudget(budgetMaxPence) : 'Budget'}
          isSelected={Boolean(budgetMaxPence)}
          onPress={() => setOpenSheet('budget')}
        />
        <Chip
          role="checkbox"
          icon="gift-outline"
          label={(isGift && reply?.gift?.label) || 'Gift'}
          isSelected={isGift}
          onPress={() => setOpenSheet('gift')}
        />
        {refinements.map(refinement => (
          <Chip
            key={refinement.text}
            label={refinement.text}
            onPress={() => sendWithChanges(refinement)}
          />
        ))}
      </ChipGroup>
      <MessageField
        text={text}
        placeholder={reply ? 'Tell me more…' : 'I’m looking for…'}
        onChangeText={setText}
        onSubmit={sendDraft}
      />
      <BudgetSheet
        isOpen={openSheet === 'budget'}
        budgetMaxPence={budgetMaxPence}
        onSave={saveBudget}
        onClose={() => setOpenSheet(null)}
      />
      <GiftSheet
        isOpen={openSheet === 'gift'}
        isGift={isGift}
        recipientNotes={recipientNotes}
        submitLabel={hasDraft ? 'Save' : 'Find a gift'}
        onSave={saveGift}
        onClose={() => setOpenSheet(null)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 6, paddingHorizontal: 0, paddingTop: spacing.sm},
});
