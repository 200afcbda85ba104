import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Headline} from '../../components/Headline';
import {TaskFeeNote} from '../../components/TaskFeeNote';
import {Text} from '../../components/Text';
import {TimelineItem} from '../../components/TimelineItem';
import {useToast} from '../../components/Toast';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {ChoiceCard} from './ChoiceCard';

const BILL_HEADLINE = {
  title: 'Got a bill to hand?',
  subtitle: 'It’s the quickest way to give us the details.',
};
const DISPUTE_HEADLINE = {
  title: 'Who owes you money?',
  subtitle: 'Give us the details in whichever way is easiest.',
};

function NextSteps({type}) {
  return (
    <View>
      <Headline
        variant="heading"
        title="What happens next"
        style={styles.headline}
      />
      <TimelineItem icon="email-search-outline" title="You read and approve">
        <Text color="textMuted">We write the email and show you first.</Text>
      </TimelineItem>
      <TimelineItem icon="email-fast-outline" title="We send it and chase">
        <Text color="textMuted">Any offer or question comes back to you.</Text>
      </TimelineItem>
      <TimelineItem icon="check" title="They confirm" isLast>
        <TaskFeeNote type={type} />
      </TimelineItem>
    </View>
  );
}

export function SourceChoices({type}) {
  const navigation = useNavigation();
  const showToast = useToast();

  function openOrders() {
    openTab(navigation, 'Orders');
    showToast({message: 'Open the order, then tap “Report a problem”.'});
  }

  return (
    <>
      <Headline {...(type === 'dispute' ? DISPUTE_HEADLINE : BILL_HEADLINE)} />
      <ChoiceCard
        icon="camera-outline"
        title="Add a bill"
        summary="Photograph it or choose a file, and we’ll read it."
        onPress={() => navigation.navigate('AddBill', {type})}
      />
      <ChoiceCard
        icon="keyboard-outline"
        title="Type the details"
        summary="The company, the amount and your account number."
        onPress={() => navigation.navigate('TaskForm', {type})}
      />
      {type === 'dispute' && (
        <ChoiceCard
          icon="archive-outline"
          title="Choose an order"
          summary="Bought through Tuppence? We have the details."
          onPress={openOrders}
        />
      )}
      <NextSteps type={type} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: {marginVertical: spacing.md},
});
