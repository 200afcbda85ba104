"""What each user likes, dislikes and spends."""
