package notification

// getTopic returns the NotificationTopic of openapi.yaml by which a user mutes kind.
func getTopic(kind Kind) string {
	switch kind {
	case KindMessage:
		return "messages"
	case KindMeetingReminder:
		return "reminders"
	case KindRatingReceived:
		return "ratings"
	case KindWatchAlert:
		return "watchlist"
	default:
		return "trades"
	}
}
