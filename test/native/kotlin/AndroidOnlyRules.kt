import app.ibkar.rules.countdownEndMs
import app.ibkar.rules.inDigits
import app.ibkar.rules.nextMidnightMs
import app.ibkar.rules.withTap
import java.time.LocalDate

private const val HALF_HOUR_MS = 1_800_000L

fun checkAndroidOnlyRules() {
    checkTenYearsOfMidnights()

    assertEqual("a countdown ends before its prayer", countdownEndMs(60_000, 0, true), 50_000L)
    assertEqual("no countdown in the last seconds", countdownEndMs(60_000, 50_000, true), null)
    assertEqual("no countdown without exact alarms", countdownEndMs(60_000, 0, false), null)

    assertEqual("a first tap", withTap(mapOf("b" to 4L), "a"), mapOf("a" to 1L, "b" to 4L))
    assertEqual("a further tap", withTap(mapOf("a" to 32L), "a"), mapOf("a" to 33L))

    assertEqual("Latin digits", inDigits(0, "0123456789"), "0")
    assertEqual("Arabic digits", inDigits(1045, "٠١٢٣٤٥٦٧٨٩"), "١٠٤٥")
    assertEqual("Urdu digits", inDigits(67, "۰۱۲۳۴۵۶۷۸۹"), "۶۷")
}

private fun checkTenYearsOfMidnights() {
    for (zone in ZONES) {
        for (day in LocalDate.of(2026, 1, 1).datesUntil(LocalDate.of(2036, 1, 1))) {
            val midnightMs = startMs(day.plusDays(1), zone)
            for (nowMs in (startMs(day, zone) until midnightMs step HALF_HOUR_MS) + (midnightMs - 1)) {
                assertEqual("midnight in ${zone.id} after $nowMs", nextMidnightMs(nowMs, zone), midnightMs)
            }
        }
    }
}
