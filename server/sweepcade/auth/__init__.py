"""Google sign-in: the code exchange, token refresh and revocation."""
