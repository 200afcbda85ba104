import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {SkeletonGroup} from '../../components/skeleton/SkeletonGroup';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {BILL_FIELDS} from './billFields';

export function BillSkeleton({actions}) {
  return (
    <FormLayout actions={actions}>
      <Headline
        title="Reading your bill…"
        subtitle="This usually takes a few seconds."
      />
      <SkeletonGroup>
        <Card>
          <View style={styles.file}>
            <Skeleton width={40} height={40} />
            <Skeleton width="45%" />
          </View>
          <Divider />
          {Object.values(BILL_FIELDS).map(({label}) => (
            <View key={label} style={styles.field}>
              <Text color="textMuted">{label}</Text>
              <Skeleton width="30%" />
            </View>
          ))}
        </Card>
      </SkeletonGroup>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  file: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  field: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
