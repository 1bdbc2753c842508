package app.inkpace.widget

import java.time.OffsetDateTime
import java.util.Locale
import java.util.TimeZone

private fun <Value> assertEqual(actual: Value, expected: Value) =
    check(actual == expected) { "Expected $expected, received $actual" }

private fun parseInstant(text: String): Long = OffsetDateTime.parse(text).toInstant().toEpochMilli()

private fun assertDay(zoneId: String, dayEndHour: Int, now: String, expectedDate: String, expectedBoundary: String) {
    val dayBoundary = DayBoundary(dayEndHour, TimeZone.getTimeZone(zoneId))
    assertEqual(dayBoundary.resolveDate(parseInstant(now)), expectedDate)
    assertEqual(dayBoundary.findNextBoundary(parseInstant(now)), parseInstant(expectedBoundary))
}

private fun testDateChangesAtLocalMidnight() {
    assertDay("America/Los_Angeles", 0, "2027-01-04T23:59:59-08:00", "2027-01-04", "2027-01-05T00:00-08:00")
    assertDay("Australia/Sydney", 0, "2027-01-05T00:00+11:00", "2027-01-05", "2027-01-06T00:00+11:00")
    assertDay("Asia/Kathmandu", 0, "2027-01-05T08:07+05:45", "2027-01-05", "2027-01-06T00:00+05:45")
}

private fun testDateChangesAtDayEndHour() {
    assertDay("Europe/Berlin", 4, "2027-01-06T01:30+01:00", "2027-01-05", "2027-01-06T04:00+01:00")
    assertDay("Europe/Berlin", 4, "2027-01-06T04:00+01:00", "2027-01-06", "2027-01-07T04:00+01:00")
    assertDay("Europe/Berlin", 6, "2027-01-01T05:59+01:00", "2026-12-31", "2027-01-01T06:00+01:00")
}

private fun testDaylightSavingSkipsDayEndHour() {
    assertDay("Europe/Berlin", 2, "2027-03-28T01:30+01:00", "2027-03-27", "2027-03-28T03:00+02:00")
    assertDay("America/Havana", 0, "2027-03-13T22:00-05:00", "2027-03-13", "2027-03-14T01:00-04:00")
}

private fun testDaylightSavingRepeatsDayEndHour() {
    assertDay("America/New_York", 1, "2027-11-07T00:30-04:00", "2027-11-06", "2027-11-07T01:00-04:00")
    assertDay("America/New_York", 1, "2027-11-07T01:30-04:00", "2027-11-07", "2027-11-08T01:00-05:00")
}

private fun testDateIgnoresDefaultLocale() {
    // The first locale defaults to the Buddhist calendar and the second to Arabic-Indic digits.
    for (languageTag in listOf("th-TH", "ar-EG")) {
        Locale.setDefault(Locale.forLanguageTag(languageTag))
        assertDay("UTC", 0, "2027-01-04T12:00Z", "2027-01-04", "2027-01-05T00:00Z")
    }
}

private fun findEntryDate(date: String, isLastEntryFinal: Boolean): String? {
    val entries =
        listOf("2027-01-03", "2027-01-04", "2027-01-05").map {
            WidgetTimelineEntry(it, 0.0, true, "", "", "", "", "", "", "", "", "")
        }
    return WidgetState("", 0, 0.0, "", "", "", "", entries, isLastEntryFinal).findEntry(date)?.date
}

private fun testEntryLookup() {
    assertEqual(findEntryDate("2026-12-25", isLastEntryFinal = false), "2027-01-03")
    assertEqual(findEntryDate("2027-01-04", isLastEntryFinal = false), "2027-01-04")
    assertEqual(findEntryDate("2027-01-05", isLastEntryFinal = false), "2027-01-05")
    assertEqual(findEntryDate("2027-01-06", isLastEntryFinal = false), null)
    assertEqual(findEntryDate("2027-01-06", isLastEntryFinal = true), "2027-01-05")
}

fun main() {
    testDateChangesAtLocalMidnight()
    testDateChangesAtDayEndHour()
    testDaylightSavingSkipsDayEndHour()
    testDaylightSavingRepeatsDayEndHour()
    testDateIgnoresDefaultLocale()
    testEntryLookup()
}
