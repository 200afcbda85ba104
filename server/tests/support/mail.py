class FakeRetailerContact:
    def __init__(self):
        self.sent_messages = []
        self.unread_replies = []
        self.error = None

    def send_message(self, message):
        if self.error is not None:
            raise self.error
        self.sent_messages.append(message)

    def poll_replies(self, handle_reply):
        while self.unread_replies:
            handle_reply(self.unread_replies[0])
            self.unread_replies.pop(0)
