-- A database as release 1.0 left it, with made-up data. Never edit it: add a sample for a new release.
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    recovery_hash text NOT NULL
);
CREATE TABLE public.briefings (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    revision integer NOT NULL,
    size integer NOT NULL,
    body text
);
CREATE TABLE public.campaigns (
    name text NOT NULL,
    benefit_unit text NOT NULL,
    benefit_count integer NOT NULL,
    starts_at timestamp with time zone,
    ends_at timestamp with time zone,
    new_subscribers_only boolean NOT NULL,
    store text,
    is_test boolean NOT NULL,
    withdrawn boolean DEFAULT false NOT NULL
);
CREATE TABLE public.failed_tries (
    key text NOT NULL,
    count integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.granted_time (
    owner_id uuid NOT NULL,
    with_tests boolean NOT NULL,
    until timestamp with time zone NOT NULL,
    plan text NOT NULL,
    source text NOT NULL
);
CREATE TABLE public.histories (
    account_id uuid NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    count integer DEFAULT 0 NOT NULL,
    size integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.offer_codes (
    key text NOT NULL,
    code text NOT NULL,
    campaign text NOT NULL,
    max_uses integer,
    uses integer DEFAULT 0 NOT NULL,
    withdrawn boolean DEFAULT false NOT NULL,
    CONSTRAINT offer_codes_cap CHECK ((uses <= max_uses))
);
CREATE TABLE public.owners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    had_pro boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.redemptions (
    install_id uuid NOT NULL,
    campaign text NOT NULL,
    owner_id uuid NOT NULL,
    code_key text NOT NULL,
    redeemed_at timestamp with time zone NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    ends_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    install_id uuid NOT NULL,
    account_id uuid
);
CREATE TABLE public.source_entries (
    source text NOT NULL,
    key text NOT NULL,
    revision integer NOT NULL,
    items text NOT NULL
);
CREATE TABLE public.source_states (
    source text NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    next_poll_at timestamp with time zone NOT NULL,
    fetched_at timestamp with time zone,
    error text,
    memo text DEFAULT '{}'::text NOT NULL
);
CREATE TABLE public.subscriptions (
    owner_id uuid NOT NULL,
    store text NOT NULL,
    purchase_id text NOT NULL,
    plan text NOT NULL,
    until timestamp with time zone NOT NULL,
    renews boolean NOT NULL,
    check_at timestamp with time zone
);
INSERT INTO public.accounts VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', 'pilot@example.com', 'scrypt$32768$8$3$RPzeEhwEItW3Mfd9QKK19w$NfvDfTxaBdsxa83bFatmBa4WTXo90_dlC8xjPlrBcQE', 'C0BcSIOu2EEKL8H9TNywn9IRqRcUycz2YqVJ7pmAFfc');
INSERT INTO public.briefings VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', 'f33fa141-bdcb-4e13-96e2-f1583c85c713', 37465201, 11386, '{"id":"f33fa141-bdcb-4e13-96e2-f1583c85c713","createdAt":"2027-01-06T06:51:47.936Z","kind":"AIRPORT","airports":["KDEN"],"goNoGo":"INCOMPLETE","incomplete":true,"demo":false,"snapshot":{"version":1,"airport":{"id":"KDEN","name":"Denver International","country":"US","lat":39.8617,"lon":-104.6732,"elevationFt":5434,"runways":[{"ident":"07/25","ends":[{"ident":"07","headingDeg":90},{"ident":"25","headingDeg":270}],"lengthFt":12000,"widthFt":150,"surface":"Concrete","headingDeg":90},{"ident":"08/26","ends":[{"ident":"08","headingDeg":91},{"ident":"26","headingDeg":271}],"lengthFt":12000,"widthFt":150,"surface":"Concrete","headingDeg":91},{"ident":"16L/34R","ends":[{"ident":"16L","headingDeg":181},{"ident":"34R","headingDeg":1}],"lengthFt":12000,"widthFt":150,"surface":"Concrete","headingDeg":181},{"ident":"16R/34L","ends":[{"ident":"16R","headingDeg":181},{"ident":"34L","headingDeg":1}],"lengthFt":16000,"widthFt":200,"surface":"Concrete","headingDeg":181},{"ident":"17L/35R","ends":[{"ident":"17L","headingDeg":181},{"ident":"35R","headingDeg":1}],"lengthFt":12000,"widthFt":150,"surface":"Concrete","headingDeg":181},{"ident":"17R/35L","ends":[{"ident":"17R","headingDeg":181},{"ident":"35L","headingDeg":1}],"lengthFt":12000,"widthFt":150,"surface":"Concrete","headingDeg":181}],"frequencies":[{"use":"ATIS (arr)","mhz":125.6},{"use":"ATIS (dep)","mhz":134.025},{"use":"Clearance","mhz":118.75},{"use":"Ground (west)","mhz":121.35},{"use":"Ground (east)","mhz":121.85},{"use":"Tower (RWY 17R/35L)","mhz":124.3},{"use":"Tower (RWY 07/25)","mhz":128.75},{"use":"Tower (RWY 08/26, 17L/35R)","mhz":132.35},{"use":"Tower (RWY 16L/34R, 16R/34L)","mhz":135.3},{"use":"UNICOM","mhz":122.95},{"use":"Approach (north)","mhz":119.3},{"use":"Approach (south)","mhz":120.35},{"use":"Approach (north)","mhz":124.95},{"use":"Approach (south)","mhz":126.55},{"use":"Departure (west)","mhz":126.1},{"use":"Departure (north)","mhz":127.05},{"use":"Departure (east)","mhz":128.25},{"use":"Departure (south)","mhz":128.45}],"icao":"KDEN","iata":"DEN","faa":"DEN","city":"Denver","region":"CO","timeZone":"America/Denver"},"takenAt":"2027-01-06T06:51:47.842Z","metar":{"data":[{"stationIcao":"KDEN","raw":"METAR KDEN 101453Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T14:53:00.000Z","windDirDeg":180,"windKt":7,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 101353Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T13:53:00.000Z","windDirDeg":180,"windKt":7,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 101253Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T12:53:00.000Z","windDirDeg":180,"windKt":7,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 101153Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T11:53:00.000Z","windDirDeg":330,"windKt":14,"gustKt":21,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 101053Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T10:53:00.000Z","windDirDeg":330,"windKt":14,"gustKt":21,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100953Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T09:53:00.000Z","windDirDeg":330,"windKt":14,"gustKt":21,"visibilitySm":10,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100853Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T08:53:00.000Z","windDirDeg":340,"windKt":17,"gustKt":26,"visibilitySm":9,"ceilingFt":4500,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100753Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T07:53:00.000Z","windDirDeg":340,"windKt":17,"gustKt":26,"visibilitySm":9,"ceilingFt":4500,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100653Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2","observedAt":"2027-03-10T06:53:00.000Z","windDirDeg":340,"windKt":17,"gustKt":26,"visibilitySm":9,"ceilingFt":4500,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100553Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2","observedAt":"2027-03-10T05:53:00.000Z","windDirDeg":360,"windKt":11,"visibilitySm":5,"ceilingFt":2200,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100453Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2","observedAt":"2027-03-10T04:53:00.000Z","windDirDeg":360,"windKt":11,"visibilitySm":5,"ceilingFt":2200,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100353Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2","observedAt":"2027-03-10T03:53:00.000Z","windDirDeg":360,"windKt":11,"visibilitySm":5,"ceilingFt":2200,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100253Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2","observedAt":"2027-03-10T02:53:00.000Z","windDirDeg":30,"windKt":7,"visibilitySm":2,"ceilingFt":800,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"IFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100153Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2","observedAt":"2027-03-10T01:53:00.000Z","windDirDeg":30,"windKt":7,"visibilitySm":2,"ceilingFt":800,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"IFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 100053Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2","observedAt":"2027-03-10T00:53:00.000Z","windDirDeg":30,"windKt":7,"visibilitySm":2,"ceilingFt":800,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"IFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 092353Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2","observedAt":"2027-03-09T23:53:00.000Z","windDirDeg":0,"windKt":0,"visibilitySm":0.5,"ceilingFt":300,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"LIFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 092253Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2","observedAt":"2027-03-09T22:53:00.000Z","windDirDeg":0,"windKt":0,"visibilitySm":0.5,"ceilingFt":300,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"LIFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 092153Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2","observedAt":"2027-03-09T21:53:00.000Z","windDirDeg":0,"windKt":0,"visibilitySm":0.5,"ceilingFt":300,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"LIFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 092053Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2","observedAt":"2027-03-09T20:53:00.000Z","windDirDeg":120,"windKt":4,"visibilitySm":4,"ceilingFt":1500,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 091953Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2","observedAt":"2027-03-09T19:53:00.000Z","windDirDeg":120,"windKt":4,"visibilitySm":4,"ceilingFt":1500,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 091853Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2","observedAt":"2027-03-09T18:53:00.000Z","windDirDeg":120,"windKt":4,"visibilitySm":4,"ceilingFt":1500,"tempC":6,"dewpointC":5,"altimeterInHg":29.89,"category":"MVFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 091753Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2","observedAt":"2027-03-09T17:53:00.000Z","windDirDeg":150,"windKt":6,"visibilitySm":10,"ceilingFt":7000,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 091653Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2","observedAt":"2027-03-09T16:53:00.000Z","windDirDeg":150,"windKt":6,"visibilitySm":10,"ceilingFt":7000,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"},{"stationIcao":"KDEN","raw":"METAR KDEN 091553Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2","observedAt":"2027-03-09T15:53:00.000Z","windDirDeg":150,"windKt":6,"visibilitySm":10,"ceilingFt":7000,"tempC":12,"dewpointC":-2,"altimeterInHg":29.89,"category":"VFR"}],"status":{"source":"metar","ok":true,"fetchedAt":"2027-03-10T15:00:00.000Z","errorMessage":null},"substitutes":[]},"taf":{"data":[{"stationIcao":"KDEN","from":"2027-03-10T13:00:00.000Z","to":"2027-03-10T20:00:00.000Z","windDirDeg":180,"windKt":7,"visibilitySm":6,"category":"VFR","raw":"TAF KDEN 101240Z 1013/1113 18007KT P6SM FEW080 SCT200 FM102000 35012G18KT P6SM BKN060 TEMPO 1022/1101 4SM -SHRA BKN025 FM110500 27007KT P6SM SCT080","issuedAt":"2027-03-10T12:40:00.000Z"},{"stationIcao":"KDEN","from":"2027-03-10T20:00:00.000Z","to":"2027-03-11T05:00:00.000Z","changeType":"FM","windDirDeg":350,"windKt":12,"gustKt":18,"visibilitySm":6,"ceilingFt":6000,"category":"VFR"},{"stationIcao":"KDEN","from":"2027-03-10T22:00:00.000Z","to":"2027-03-11T01:00:00.000Z","changeType":"TEMPO","windDirDeg":350,"windKt":12,"gustKt":18,"visibilitySm":4,"ceilingFt":2500,"category":"MVFR"},{"stationIcao":"KDEN","from":"2027-03-11T05:00:00.000Z","to":"2027-03-11T13:00:00.000Z","changeType":"FM","windDirDeg":270,"windKt":7,"visibilitySm":6,"category":"VFR"}],"status":{"source":"taf","ok":true,"fetchedAt":"2027-03-10T15:00:00.000Z","errorMessage":null},"notIssued":[],"substitutes":[]},"notam":{"data":[{"id":"03/001","location":"DEN","type":"CLOSURE","text":"!DEN 03/001 DEN TWY G BTN TWY DS AND TWY DN CLSD 2703092300-2704090000","effectiveFrom":"2027-03-09T23:00:00.000Z","effectiveTo":"2027-04-09T00:00:00.000Z"},{"id":"03/002","location":"DEN","type":"RUNWAY","text":"!DEN 03/002 DEN RWY 35L PAPI U/S 2703092200-2704090000","effectiveFrom":"2027-03-09T22:00:00.000Z","effectiveTo":"2027-04-09T00:00:00.000Z"},{"id":"03/003","location":"DEN","type":"NAVAID","text":"!DEN 03/003 DEN NAV ILS RWY 17R GP U/S 2703092100-2704090000","effectiveFrom":"2027-03-09T21:00:00.000Z","effectiveTo":"2027-04-09T00:00:00.000Z"},{"id":"03/004","location":"DEN","type":"OBSTACLE","text":"!DEN 03/004 DEN OBST CRANE (ASN 2026-ANM-1042-NRA) 395004N1043955W (1.8NM SSE DEN) 5555FT (210FT AGL) FLAGGED AND LGTD 2703092000-2704090000","effectiveFrom":"2027-03-09T20:00:00.000Z","effectiveTo":"2027-04-09T00:00:00.000Z"},{"id":"03/005","location":"DEN","type":"OTHER","text":"!DEN 03/005 DEN AD AP BIRD ACT INCREASED 2703091900-2704090000","effectiveFrom":"2027-03-09T19:00:00.000Z","effectiveTo":"2027-04-09T00:00:00.000Z"}],"status":{"source":"notam","ok":true,"fetchedAt":"2027-03-10T15:00:00.000Z","errorMessage":null}},"tfr":{"data":[{"id":"7/0001","name":"Nationwide","kind":"security","barred":"everyone","extent":"general","text":"SPECIAL SECURITY INSTRUCTIONS. ACFT OPS ARE PROHIBITED NEAR LARGE STADIUMS FROM ONE HOUR BEFORE A MAJOR SPORTING EVENT UNTIL ONE HOUR AFTER IT.","polygon":[],"activeFrom":"2027-03-09T18:00:00.000Z","activeTo":"2028-03-09T00:00:00.000Z","areas":[]}],"status":{"source":"tfr","ok":true,"fetchedAt":"2027-03-10T15:00:00.000Z","errorMessage":null},"notCovered":[]}},"minimums":{"minCeilingFt":3000,"minVisibilitySm":5,"maxWindKt":20,"maxGustKt":25,"maxCrosswindKt":10}}');
INSERT INTO public.campaigns VALUES ('TEST-TRIAL', 'days', 7, NULL, NULL, false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-MONTHLY', 'months', 1, NULL, NULL, false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-ANNUAL', 'years', 1, NULL, NULL, false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-ONCE', 'months', 1, NULL, NULL, false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-NEW', 'months', 1, NULL, NULL, true, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-EXPIRED', 'months', 1, NULL, '2020-01-01 00:00:00+00', false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-FUTURE', 'months', 1, '2100-01-01 00:00:00+00', NULL, false, NULL, true, false);
INSERT INTO public.campaigns VALUES ('TEST-WITHDRAWN', 'months', 1, NULL, NULL, false, NULL, true, true);
INSERT INTO public.campaigns VALUES ('airshow', 'months', 6, NULL, NULL, false, NULL, false, false);
INSERT INTO public.failed_tries VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 1, '2027-03-10 15:15:00+00');
INSERT INTO public.granted_time VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', true, '2028-09-10 15:00:00+00', 'monthly', 'code');
INSERT INTO public.granted_time VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', false, '2028-09-10 15:00:00+00', 'monthly', 'code');
INSERT INTO public.histories VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', 37465201, 1, 11386);
INSERT INTO public.kysely_migration VALUES ('001-sources', '2027-01-06T06:51:42.245Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-06T06:51:42.300Z');
INSERT INTO public.kysely_migration VALUES ('003-billing', '2027-01-06T06:51:42.360Z');
INSERT INTO public.kysely_migration VALUES ('004-history', '2027-01-06T06:51:42.384Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.offer_codes VALUES ('TESTTR1A1', 'TEST-TRIAL', 'TEST-TRIAL', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTM0NTH1Y', 'TEST-MONTHLY', 'TEST-MONTHLY', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTANNUA1', 'TEST-ANNUAL', 'TEST-ANNUAL', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TEST0NCE', 'TEST-ONCE', 'TEST-ONCE', 1, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTNEW', 'TEST-NEW', 'TEST-NEW', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTEXP1RED', 'TEST-EXPIRED', 'TEST-EXPIRED', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTFUTURE', 'TEST-FUTURE', 'TEST-FUTURE', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('TESTW1THDRAWN', 'TEST-WITHDRAWN', 'TEST-WITHDRAWN', NULL, 0, false);
INSERT INTO public.offer_codes VALUES ('F1Y2027', 'FLY-2027', 'airshow', 1, 1, false);
INSERT INTO public.owners VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('55163247-65a9-4cb6-88e4-8873a90e0b52', true, '2027-03-10 15:00:00+00');
INSERT INTO public.redemptions VALUES ('55163247-65a9-4cb6-88e4-8873a90e0b52', 'airshow', '0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', 'F1Y2027', '2027-03-10 15:00:00+00', '2027-03-10 15:00:00+00', '2027-09-10 15:00:00+00');
INSERT INTO public.sessions VALUES ('UWBbizfRrbF7hPyrkTJHwc6FO1dwmdEiOMlOueTRqug', '55163247-65a9-4cb6-88e4-8873a90e0b52', NULL);
INSERT INTO public.sessions VALUES ('PQPJWUE6vgK2Efj_jzx0H3SMlfw14qPHjrhO3slKvEk', '55163247-65a9-4cb6-88e4-8873a90e0b52', '0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7');
INSERT INTO public.source_entries VALUES ('taf', 'KDEN', 1, '[[1804682400000,"TAF KDEN 101240Z 1013/1113 18007KT P6SM FEW080 SCT200 FM102000 35012G18KT P6SM BKN060 TEMPO 1022/1101 4SM -SHRA BKN025 FM110500 27007KT P6SM SCT080"]]');
INSERT INTO public.source_entries VALUES ('tfr', '7/4101', 1, '[{"id":"7/4101","state":"CO","description":"Castle Rock, CO","detail":{"xml":"<XNOTAM-Update version=\"0.1\"><Group><Add><Not><NotUid><dateIndexYear>2027</dateIndexYear><noSeqNo>4101</noSeqNo><txtLocalName>7/4101</txtLocalName></NotUid><dateEffective>2027-03-09T18:00:00</dateEffective><dateExpire>2027-03-15T00:00:00</dateExpire><codeTimeZone>UTC</codeTimeZone><AffLocGroup><txtNameCity>Castle Rock</txtNameCity></AffLocGroup><TfrNot><codeType>91.137(a)(2)</codeType><TFRAreaGroup><aseTFRArea><codeDistVerUpper>ALT</codeDistVerUpper><valDistVerUpper>11000</valDistVerUpper><uomDistVerUpper>FT</uomDistVerUpper><codeDistVerLower>ALT</codeDistVerLower><valDistVerLower>0</valDistVerLower><uomDistVerLower>FT</uomDistVerLower></aseTFRArea><abdMergedArea><Avx><codeType>GRC</codeType><geoLat>39.41327718N</geoLat><geoLong>104.69000000W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.41201051N</geoLat><geoLong>104.67128279W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.40824914N</geoLat><geoLong>104.65313628W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.40210773N</geoLat><geoLong>104.63611359W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.39377350N</geoLat><geoLong>104.62073324W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.38350040N</geoLat><geoLong>104.60746323W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.37160136N</geoLat><geoLong>104.59670677W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.35843866N</geoLat><geoLong>104.58878998W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.34441282N</geoLat><geoLong>104.58395212W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.32995041N</geoLat><geoLong>104.58233843W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.31549099N</geoLat><geoLong>104.58399597W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.30147377N</geoLat><geoLong>104.58887239W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.28832425N</geoLat><geoLong>104.59681780W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.27644140N</geoLat><geoLong>104.60758950W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.26618552N</geoLat><geoLong>104.62085951W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.25786747N</geoLat><geoLong>104.63622463W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.25173926N</geoLat><geoLong>104.65321870W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.24798650N</geoLat><geoLong>104.67132664W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.24672282N</geoLat><geoLong>104.69000000W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.24798650N</geoLat><geoLong>104.70867336W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.25173926N</geoLat><geoLong>104.72678130W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.25786747N</geoLat><geoLong>104.74377537W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.26618552N</geoLat><geoLong>104.75914049W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.27644140N</geoLat><geoLong>104.77241050W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.28832425N</geoLat><geoLong>104.78318220W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.30147377N</geoLat><geoLong>104.79112761W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.31549099N</geoLat><geoLong>104.79600403W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.32995041N</geoLat><geoLong>104.79766157W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.34441282N</geoLat><geoLong>104.79604788W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.35843866N</geoLat><geoLong>104.79121002W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.37160136N</geoLat><geoLong>104.78329323W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.38350040N</geoLat><geoLong>104.77253677W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.39377350N</geoLat><geoLong>104.75926676W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.40210773N</geoLat><geoLong>104.74388641W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.40824914N</geoLat><geoLong>104.72686372W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.41201051N</geoLat><geoLong>104.70871721W</geoLong></Avx><Avx><codeType>GRC</codeType><geoLat>39.41327718N</geoLat><geoLong>104.69000000W</geoLong></Avx></abdMergedArea><aseShapes><Abd><Avx><codeType>CIR</codeType><valRadiusArc>5</valRadiusArc><uomRadiusArc>NM</uomRadiusArc><geoLat>39.33000000N</geoLat><geoLong>104.69000000W</geoLong></Avx></Abd></aseShapes></TFRAreaGroup></TfrNot><txtDescrUSNS>!FDC 7/4101 ZDV CO..AIRSPACE CASTLE ROCK, CO..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS 5NM RADIUS OF 391948N1044124W SFC-11000FT MSL TO PROVIDE A SAFE ENVIRONMENT FOR FIRE FIGHTING ACFT OPS. PURSUANT TO 14 CFR SECTION 91.137(A)(2) TEMPORARY FLIGHT RESTRICTIONS ARE IN EFFECT. 2703091800-2703150000</txtDescrUSNS></Not></Add></Group></XNOTAM-Update>","modified":"202703100000"}}]');
INSERT INTO public.source_entries VALUES ('notam', 'DEN KDEN', 3, '[{"nmsId":"KDEN-0","text":"!DEN 03/001 DEN TWY G BTN TWY DS AND TWY DN CLSD 2703092300-2704090000","start":1804633200000,"end":1807228800000},{"nmsId":"KDEN-1","text":"!DEN 03/002 DEN RWY 35L PAPI U/S 2703092200-2704090000","start":1804629600000,"end":1807228800000},{"nmsId":"KDEN-2","text":"!DEN 03/003 DEN NAV ILS RWY 17R GP U/S 2703092100-2704090000","start":1804626000000,"end":1807228800000},{"nmsId":"KDEN-3","text":"!DEN 03/004 DEN OBST CRANE (ASN 2026-ANM-1042-NRA) 395004N1043955W (1.8NM SSE DEN) 5555FT (210FT AGL) FLAGGED AND LGTD 2703092000-2704090000","start":1804622400000,"end":1807228800000},{"nmsId":"KDEN-4","text":"!DEN 03/005 DEN AD AP BIRD ACT INCREASED 2703091900-2704090000","start":1804618800000,"end":1807228800000}]');
INSERT INTO public.source_entries VALUES ('metar', 'KDEN', 1, '[[1804690380000,"METAR KDEN 101453Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2"]]');
INSERT INTO public.source_entries VALUES ('metar-history', 'KDEN', 1, '[{"askedAt":1804690800000,"reports":[[1804690380000,"METAR KDEN 101453Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2"],[1804686780000,"METAR KDEN 101353Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2"],[1804683180000,"METAR KDEN 101253Z 18007KT 10SM FEW080 SCT200 12/M02 A2989 RMK AO2"],[1804679580000,"METAR KDEN 101153Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2"],[1804675980000,"METAR KDEN 101053Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2"],[1804672380000,"METAR KDEN 100953Z 33014G21KT 10SM SCT060 12/M02 A2989 RMK AO2"],[1804668780000,"METAR KDEN 100853Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2"],[1804665180000,"METAR KDEN 100753Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2"],[1804661580000,"METAR KDEN 100653Z 34017G26KT 9SM BKN045 12/M02 A2989 RMK AO2"],[1804657980000,"METAR KDEN 100553Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2"],[1804654380000,"METAR KDEN 100453Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2"],[1804650780000,"METAR KDEN 100353Z 36011KT 5SM -RA BKN022 OVC040 06/05 A2989 RMK AO2"],[1804647180000,"METAR KDEN 100253Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2"],[1804643580000,"METAR KDEN 100153Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2"],[1804639980000,"METAR KDEN 100053Z 03007KT 2SM -RA BR OVC008 06/05 A2989 RMK AO2"],[1804636380000,"METAR KDEN 092353Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2"],[1804632780000,"METAR KDEN 092253Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2"],[1804629180000,"METAR KDEN 092153Z 00000KT 1/2SM FG VV003 06/05 A2989 RMK AO2"],[1804625580000,"METAR KDEN 092053Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2"],[1804621980000,"METAR KDEN 091953Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2"],[1804618380000,"METAR KDEN 091853Z 12004KT 4SM BR BKN015 06/05 A2989 RMK AO2"],[1804614780000,"METAR KDEN 091753Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2"],[1804611180000,"METAR KDEN 091653Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2"],[1804607580000,"METAR KDEN 091553Z 15006KT 10SM BKN070 12/M02 A2989 RMK AO2"],[1804603980000,"METAR KDEN 091453Z 16008KT 10SM SCT120 12/M02 A2989 RMK AO2"]]}]');
INSERT INTO public.source_entries VALUES ('stations', 'all', 1, '[{"id":"KDEN","name":"Denver International","faa":"DEN","position":{"lat":39.8617,"lon":-104.6732},"issuesMetar":true,"issuesTaf":true}]');
INSERT INTO public.source_states VALUES ('winds-alaska', 0, '1970-01-01 00:00:00+00', NULL, NULL, '{}');
INSERT INTO public.source_states VALUES ('winds-us', 0, '1970-01-01 00:00:00+00', NULL, NULL, '{}');
INSERT INTO public.source_states VALUES ('winds-hawaii', 0, '1970-01-01 00:00:00+00', NULL, NULL, '{}');
INSERT INTO public.source_states VALUES ('imagery-radar', 0, '1970-01-01 00:00:00+00', NULL, NULL, '{}');
INSERT INTO public.source_states VALUES ('imagery-satellite', 0, '1970-01-01 00:00:00+00', NULL, NULL, '{}');
INSERT INTO public.source_states VALUES ('tfr', 2, '2027-03-10 15:05:00+00', '2027-03-10 15:00:00+00', NULL, '{}');
INSERT INTO public.source_states VALUES ('stations', 2, '2027-03-11 15:00:00+00', '2027-03-10 15:00:00+00', NULL, '{}');
INSERT INTO public.source_states VALUES ('taf', 2, '2027-03-10 15:03:00+00', '2027-03-10 15:00:00+00', NULL, '{}');
INSERT INTO public.source_states VALUES ('metar', 3, '2027-03-10 15:01:00+00', '2027-03-10 15:00:00+00', NULL, '{"lastReadAt":1804690800000,"lastCount":6110,"unbrokenSince":1804690800000}');
INSERT INTO public.source_states VALUES ('notam', 5, '2027-03-10 15:03:00+00', '2027-03-10 15:00:00+00', NULL, '{"bulkAskedAt":1804690800000,"bulkGrantedAt":1804690800000,"bulkLink":null,"completeTo":1804690800000,"newestChangeAt":1804690800000}');
INSERT INTO public.source_states VALUES ('metar-history', 2, '2027-03-10 15:00:00+00', '2027-03-10 15:00:00+00', NULL, '{}');
INSERT INTO public.subscriptions VALUES ('0dd73b1f-987e-4635-a6fa-cf7bd7bf39d7', 'play', 'sample-purchase', 'annual', '2028-03-10 15:00:00+00', true, '2027-03-11 15:00:00+00');
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.briefings
    ADD CONSTRAINT briefings_key PRIMARY KEY (account_id, id);
ALTER TABLE ONLY public.briefings
    ADD CONSTRAINT briefings_revision UNIQUE (account_id, revision);
ALTER TABLE ONLY public.campaigns
    ADD CONSTRAINT campaigns_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.failed_tries
    ADD CONSTRAINT failed_tries_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.granted_time
    ADD CONSTRAINT granted_time_key PRIMARY KEY (owner_id, with_tests);
ALTER TABLE ONLY public.histories
    ADD CONSTRAINT histories_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.offer_codes
    ADD CONSTRAINT offer_codes_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.owners
    ADD CONSTRAINT owners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_key PRIMARY KEY (campaign, install_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.source_entries
    ADD CONSTRAINT source_entries_pkey PRIMARY KEY (source, key);
ALTER TABLE ONLY public.source_states
    ADD CONSTRAINT source_states_pkey PRIMARY KEY (source);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_key PRIMARY KEY (owner_id, store, purchase_id);
CREATE INDEX offer_codes_campaign ON public.offer_codes USING btree (campaign, key);
CREATE INDEX redemptions_owner ON public.redemptions USING btree (owner_id, campaign);
CREATE INDEX sessions_account ON public.sessions USING btree (account_id);
CREATE INDEX sessions_install ON public.sessions USING btree (install_id);
CREATE INDEX subscriptions_purchase ON public.subscriptions USING btree (purchase_id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_id_fkey FOREIGN KEY (id) REFERENCES public.owners(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.briefings
    ADD CONSTRAINT briefings_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.histories(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.granted_time
    ADD CONSTRAINT granted_time_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.owners(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.histories
    ADD CONSTRAINT histories_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.offer_codes
    ADD CONSTRAINT offer_codes_campaign_fkey FOREIGN KEY (campaign) REFERENCES public.campaigns(name);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_campaign_fkey FOREIGN KEY (campaign) REFERENCES public.campaigns(name);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_code_key_fkey FOREIGN KEY (code_key) REFERENCES public.offer_codes(key);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_install_id_fkey FOREIGN KEY (install_id) REFERENCES public.owners(id);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.owners(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_install_id_fkey FOREIGN KEY (install_id) REFERENCES public.owners(id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.owners(id) ON DELETE CASCADE;
