import {View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Headline} from '../../components/Headline';
import {ListRow} from '../../components/ListRow';

export function ImportGuide() {
  return (
    <>
      <Headline
        title="No bank connection needed"
        subtitle="We’ll look for double charges, price rises and regular payments."
      />
      <View>
        <ListRow
          icon="bank-outline"
          title="Open your bank’s app or website"
          subtitle="Look for Export or Download."
        />
        <ListRow
          icon="calendar-range-outline"
          title="Pick three months or more"
          subtitle="A whole year is best."
        />
        <ListRow
          icon="file-table-outline"
          title="Save it as a CSV file"
          subtitle="Then choose it here. Up to 10 MB."
        />
      </View>
      <Banner
        icon="lock-outline"
        message="We keep each date, description and amount, but not the file. You can delete them at any time."
      />
    </>
  );
}
