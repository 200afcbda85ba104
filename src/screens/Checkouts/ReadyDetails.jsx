import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ExpandableList} from '../../components/ExpandableList';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {LinePreview} from './LinePreview';
import {PolicyLinks} from './PolicyLinks';
import {PrefillChecklist} from './PrefillChecklist';
import {ProductPageLink} from './ProductPageLink';

export function ReadyDetails({checkout, onOpenRetailer, onOpenForm}) {
  const {lines, prefill, policyLinks} = checkout;
  const isOffline = useIsOffline();
  const buttonProps = {isCompact: true, isDisabled: isOffline};
  const checklist = <PrefillChecklist checkout={checkout} />;
  return (
    <>
      {prefill === 'none' && lines.length > 1 ? (
        <>
          <ExpandableList>
            {lines.map((line, index) => (
              <ProductPageLink
                key={line.offerId}
                line={line}
                isDisabled={isOffline}
                onPress={() => onOpenRetailer(index)}
              />
            ))}
          </ExpandableList>
          {checklist}
        </>
      ) : (
        <LinePreview lines={lines}>{checklist}</LinePreview>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="I paid"
          onPress={() => onOpenForm('payment')}
          {...buttonProps}
        />
        <Button
          label="Open"
          trailingIcon="open-in-new"
          onPress={() => onOpenRetailer(0)}
          {...buttonProps}
        />
      </ButtonRow>
      <View style={styles.links}>
        <ButtonRow>
          <Button
            variant="link"
            label="Couldn’t buy it"
            onPress={() => onOpenForm('failure')}
            {...buttonProps}
          />
          <Button
            variant="link"
            label="Remove"
            onPress={() => onOpenForm('removal')}
            {...buttonProps}
          />
        </ButtonRow>
        {policyLinks.length > 0 && <PolicyLinks policyLinks={policyLinks} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({links: {marginVertical: -spacing.sm}});
