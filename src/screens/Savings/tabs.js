/** `name` is the value of the screen's `tab` parameter. */
export const SAVINGS_TABS = [
  {
    name: 'bills',
    label: 'Bills',
    taskType: 'bill',
    emptyTitle: 'Paying too much?',
    sideIcons: ['wifi', 'cellphone'],
  },
  {
    name: 'subscriptions',
    label: 'Subscriptions',
    taskType: 'cancellation',
    emptyTitle: 'Not using it any more?',
    sideIcons: ['play-circle-outline', 'dumbbell'],
  },
  {
    name: 'disputes',
    label: 'Disputes',
    taskType: 'dispute',
    emptyTitle: 'Owed a refund?',
    sideIcons: ['package-variant', 'scale-balance'],
  },
  {name: 'alerts', label: 'Alerts'},
];

export function findTab(name) {
  return SAVINGS_TABS.find(tab => tab.name === name) ?? SAVINGS_TABS[0];
}
