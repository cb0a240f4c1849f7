import app.ibkar.rules.NextPrayer
import app.ibkar.rules.nameOfDay
import app.ibkar.rules.nextPrayer
import app.ibkar.rules.ringShare
import app.ibkar.rules.tasbihCount
import java.time.LocalDate
import java.util.TimeZone

/** Both ends of the date line, and clocks that change at, into and out of midnight. */
val ZONES: List<TimeZone> =
    listOf(
        "UTC",
        "Pacific/Kiritimati",
        "Pacific/Pago_Pago",
        "Pacific/Chatham",
        "Australia/Lord_Howe",
        "Europe/London",
        "America/New_York",
        "Africa/Cairo",
        "Asia/Beirut",
        "America/Havana",
        "America/Santiago",
    ).map { TimeZone.getTimeZone(it) }

fun startMs(
    date: LocalDate,
    zone: TimeZone,
): Long = date.atStartOfDay(zone.toZoneId()).toEpochSecond() * 1000

fun <T> assertEqual(
    name: String,
    actual: T,
    expected: T,
) = check(actual == expected) {
    "$name: expected $expected, got $actual"
}

fun checkNameOfDay(
    date: String,
    cards: Int,
    index: Int,
) {
    val day = LocalDate.parse(date)
    for (zone in ZONES) {
        for (nowMs in listOf(startMs(day, zone), startMs(day.plusDays(1), zone) - 1)) {
            assertEqual("$date in ${zone.id} at $nowMs", nameOfDay(nowMs, zone, cards), index)
        }
    }
}

fun checkNextPrayer(
    name: String,
    validFrom: Long,
    prayerSlots: List<Int>,
    days: List<List<Long>>,
    now: Long,
    expected: Map<String, Int>?,
) {
    val next = expected?.let { NextPrayer(it.getValue("day"), it.getValue("slot")) }
    assertEqual(name, nextPrayer(validFrom, prayerSlots, days, now), next)
}

fun checkTasbihCount(
    name: String,
    count: Long,
    counterId: String,
    seenTallyId: String,
    tapsSeen: Long,
    tallyId: String?,
    taps: Map<String, Long>,
    expected: Long,
) {
    assertEqual(name, tasbihCount(count, counterId, seenTallyId, tapsSeen, tallyId, taps), expected)
}

fun checkRingShare(
    count: Long,
    target: Long,
    expected: Number,
) {
    assertEqual("the ring at $count of $target", ringShare(count, target), expected.toFloat())
}
