import ICAL from 'ical.js';

/** A feed's events, as a parser that shares no code with the server reads them. */
export async function readCalendar(url: string) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      location,
      description,
      start: String(startDate),
      end: String(endDate),
    };
  });
}
