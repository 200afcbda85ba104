export const providerErrorMessages = {
  provider_limit:
    'We’re still checking the companies you’ve added. Please try again soon.',
  region_unavailable: 'Not available for your region',
  regulated_claim:
    'We can’t claim from banks or insurers. The Financial Ombudsman Service can help for free.',
  reminder_limit: 'That’s a lot of reminders. Turn one off to add another.',
  reminder_too_late:
    'That contract ends too soon for a reminder. Now’s the time to act.',
};
