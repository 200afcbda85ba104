import {Platform, Switch} from 'react-native';
import {useDispatch} from 'react-redux';

import {
  api,
  getErrorMessage,
  useSaveNotificationPreferenceMutation,
} from '../../api';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {NOTIFICATION_KINDS} from '../../notifications/kinds';
import {colors} from '../../theme';

const LABELS_BY_CHANNEL = {phone: 'on your phone', email: 'by email'};

/** iOS tints the track, and Material the thumb. */
function getSwitchColors(isEnabled) {
  return Platform.OS === 'ios'
    ? {trackColor: {true: colors.primary}}
    : {
        trackColor: {true: colors.primaryLight, false: colors.divider},
        thumbColor: isEnabled ? colors.primary : colors.textMuted,
      };
}

function PreferenceRow({channel, kind, isEnabled}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [savePreference] = useSaveNotificationPreferenceMutation();
  const {icon, tone, title, summary} = NOTIFICATION_KINDS[kind];

  async function handleChange(value) {
    const patch = dispatch(
      api.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        preferences => {
          preferences[channel][kind] = value;
        },
      ),
    );
    const {error} = await savePreference({
      channel,
      kind,
      notificationPreferenceInput: {isEnabled: value},
    });
    if (error) {
      patch.undo();
      showToast({message: `That didn’t save. ${getErrorMessage(error)}`});
    }
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={summary}
      trailing={
        <Switch
          accessibilityLabel={`${title} ${LABELS_BY_CHANNEL[channel]}`}
          value={isEnabled}
          onValueChange={handleChange}
          {...getSwitchColors(isEnabled)}
        />
      }
    />
  );
}

/** A switch for each kind that is configurable on `channel`. */
export function PreferenceRows({channel, preferences}) {
  return Object.keys(NOTIFICATION_KINDS)
    .filter(kind => kind in preferences[channel])
    .map(kind => (
      <PreferenceRow
        key={kind}
        channel={channel}
        kind={kind}
        isEnabled={preferences[channel][kind]}
      />
    ));
}
