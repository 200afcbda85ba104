/** How each kind of notification is presented, in the order of the settings screen. */
export const NOTIFICATION_KINDS = {
  task_decision: {
    icon: 'tag-outline',
    tone: 'warning',
    title: 'Decisions',
    summary: 'An offer or question needs you',
  },
  task_outcome: {
    icon: 'flag-checkered',
    tone: 'success',
    title: 'Results',
    summary: 'A task has finished',
  },
  task_update: {
    icon: 'email-fast-outline',
    tone: 'primary',
    title: 'Task progress',
    summary: 'Replies and notes along the way',
  },
  store_picks: {
    icon: 'storefront-outline',
    tone: 'primary',
    title: 'Friday picks',
    summary: 'Silently, at 6am UK time',
  },
  price_drop: {
    icon: 'trending-down',
    tone: 'accent',
    title: 'Price drops',
    summary: 'On things you’re watching',
  },
  reminder: {
    icon: 'calendar-clock-outline',
    tone: 'violet',
    title: 'Contract reminders',
    summary: 'Before a contract ends',
  },
  bank_alert: {
    icon: 'bank-outline',
    tone: 'blue',
    title: 'Spending alerts',
    summary: 'Double charges and rising bills',
  },
  account_action: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'Account problems',
    summary: 'A card or bank needs attention',
  },
};
