export { AvailabilityScreen } from "./components/AvailabilityScreen";
export { BookingScreen, type BookingParams } from "./components/BookingScreen";
export { CalendarScreen, type CalendarParams } from "./components/CalendarScreen";
export { GoogleCalendarSettings } from "./components/GoogleCalendarSettings";
export { MeetingFormSheet } from "./components/MeetingFormSheet";
export { MeetingsScreen } from "./components/MeetingsScreen";
export { NextMeetingCard } from "./components/NextMeetingCard";
export { TodayMeetingsCard } from "./components/TodayMeetingsCard";
