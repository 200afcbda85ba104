import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {Section} from './Section';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 5;

export function AboutSection({product: {description, attributes}}) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description && attributes.length === 0) {
    return null;
  }
  const isCollapsed =
    !isExpanded && description.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Section title="About this item">
      {Boolean(description) && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {description}
        </Text>
      )}
      {isCollapsed && (
        <Button
          variant="link"
          label="Read more"
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
      {attributes.length > 0 && (
        <Card>
          {attributes.map(({name, value}) => (
            <DetailRow key={name} label={name} value={value} />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  expand: {alignSelf: 'flex-start', marginVertical: -spacing.md},
});
