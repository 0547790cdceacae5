const XML_RECORD = /<(METAR|TAF|AircraftReport|aixm:member)>[^]*?<\/\1>/g;

/** Changes the list of records in a reply of any source, and leaves the reply well formed. */
const editRecords = (edit) => (body) => {
  if (body.startsWith('<')) {
    const records = body.match(XML_RECORD) ?? [];
    let isFirst = true;
    return body.replace(XML_RECORD, () =>
      isFirst ? ((isFirst = false), edit(records).join('')) : ''
    );
  }
  if (body.includes('GFS LAMP'))
    return edit(body.split(/^(?= \w{4} +GFS LAMP)/m).slice(1)).join('');
  const reply = JSON.parse(body);
  if (Array.isArray(reply)) return JSON.stringify(edit(reply));
  if (reply.features) return JSON.stringify({ features: edit(reply.features) });
  const aixm = edit(reply.data.aixm ?? []);
  return JSON.stringify({ ...reply, data: aixm.length > 0 ? { aixm } : {} });
};

const has = (record, mark) =>
  mark.test(typeof record === 'string' ? record : JSON.stringify(record));

function damage(record) {
  if (/GFS LAMP/.test(record)) return record.replace(' CIG  ', ' CIG <?');
  if (typeof record === 'string') return record.replace(/(<(raw_text|event:text)>[^<]*)/, '$1 & <');
  if (record.properties) return { ...record, geometry: { type: 'Polygon', coordinates: 7 } };
  return { ...record, notam_id: 7, validTime: 'soon', validTimeTo: {}, lat: 'north' };
}

/**
 * Each gives a reply's rewriting. `mark` finds the record that matters, and `earlier` has the
 * replies from before it was issued.
 */
export const FEED_FAULTS = {
  empty: () => editRecords(() => []),
  'cut to one record': ({ mark }) =>
    editRecords((all) => all.filter((one) => !has(one, mark)).slice(0, 1)),
  'short by two fifths': ({ mark }) =>
    editRecords((all) =>
      all.filter((one) => !has(one, mark)).slice(0, Math.floor(all.length * 0.6))
    ),
  doubled: () => editRecords((all) => [...all, ...all]),
  'partly bad': ({ mark }) =>
    editRecords((all) => all.map((one) => (has(one, mark) ? damage(one) : one))),
  old:
    ({ earlier }) =>
    (body, url) =>
      earlier.get(url) ?? earlier.get('last') ?? body,
};
