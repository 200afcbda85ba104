"""Mail to and from providers: transport, verification and parsing."""
