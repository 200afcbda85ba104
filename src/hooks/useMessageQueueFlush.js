export function useMessageQueueFlush() {}
