-- A database as release 1.2 left it, with made-up data. Never edit it: add a sample for a new release.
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
    withdrawn boolean DEFAULT false NOT NULL,
    title text
);
CREATE TABLE public.grants (
    id integer NOT NULL,
    owner_id uuid,
    plan text NOT NULL,
    source text NOT NULL,
    runs_from timestamp with time zone NOT NULL,
    length_ms double precision NOT NULL,
    new_subscribers_only boolean NOT NULL,
    is_test boolean NOT NULL,
    granted_at timestamp with time zone NOT NULL,
    campaign text,
    code_key text,
    install_id uuid,
    store_code text
);
CREATE SEQUENCE public.grants_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.grants_id_seq OWNED BY public.grants.id;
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
    label text,
    CONSTRAINT offer_codes_cap CHECK ((uses <= max_uses))
);
CREATE TABLE public.owners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    had_pro boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    install_id uuid NOT NULL,
    account_id uuid,
    opened_by text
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
CREATE TABLE public.store_codes (
    code text NOT NULL,
    campaign text NOT NULL,
    taken boolean DEFAULT false NOT NULL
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
CREATE TABLE public.tries (
    key text NOT NULL,
    guess text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY public.grants ALTER COLUMN id SET DEFAULT nextval('public.grants_id_seq'::regclass);
INSERT INTO public.accounts VALUES ('2d5a0fc0-f0c3-4ccb-9d6d-09060d426943', 'ann@example.com', 'scrypt$32768$8$3$rjaXK2fG56Hb8ooajofc7g$QM1kresZ8RPkR58cUMZ36dnedmyjRvw-NST4ZnkG32k', 'hT_jO1tuJYTYNyiPoIPEvu5Da6-feBGMmZWfZA_JuL0');
INSERT INTO public.campaigns VALUES ('school', 'months', 6, NULL, NULL, false, NULL, false, false, NULL);
INSERT INTO public.campaigns VALUES ('airshow', 'days', 30, NULL, '2028-01-04 15:00:00+00', false, NULL, false, false, NULL);
INSERT INTO public.campaigns VALUES ('spring-ios', 'months', 3, NULL, NULL, false, 'app_store', false, false, NULL);
INSERT INTO public.grants VALUES (1, '2d5a0fc0-f0c3-4ccb-9d6d-09060d426943', 'monthly', 'code', '2027-03-10 15:00:00+00', 15897600000, false, false, '2027-03-10 15:00:00+00', 'school', 'T3VCP7NNNERE', '0487de8b-bddc-48e2-9909-75ce8b117cec', NULL);
INSERT INTO public.grants VALUES (2, '806b3d75-994b-405b-a218-2bd87ecf85ab', 'monthly', 'code', '2027-03-10 15:00:00+00', 15897600000, false, false, '2027-03-10 15:00:00+00', 'school', '3PPXN7WNAWFK', '806b3d75-994b-405b-a218-2bd87ecf85ab', NULL);
INSERT INTO public.grants VALUES (3, '095191c4-c3e3-4f87-a326-90c1e25f90b5', 'trial', 'code', '2027-03-10 15:00:00+00', 2592000000, false, false, '2027-03-10 15:00:00+00', 'airshow', 'F1Y2027', '3ec56924-4c49-4544-96d5-e57b736f70de', NULL);
INSERT INTO public.grants VALUES (4, '095191c4-c3e3-4f87-a326-90c1e25f90b5', 'trial', 'code', '2027-03-10 15:00:00+00', 2592000000, false, false, '2027-03-10 15:00:00+00', 'airshow', 'F1Y2027', '8cf080fb-e99b-4830-a284-05a3cde11806', NULL);
INSERT INTO public.grants VALUES (5, 'ac4ffb46-9731-4169-b812-682ffe21c6ea', 'monthly', 'code', '2027-03-10 15:00:30+00', 0, false, false, '2027-03-10 15:00:30+00', 'school', 'FK4TK4DFYEMV', 'ac4ffb46-9731-4169-b812-682ffe21c6ea', 'APPLE3333');
INSERT INTO public.kysely_migration VALUES ('001-sources', '2027-01-11T05:48:52.823Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-11T05:48:52.856Z');
INSERT INTO public.kysely_migration VALUES ('003-billing', '2027-01-11T05:48:52.868Z');
INSERT INTO public.kysely_migration VALUES ('004-history', '2027-01-11T05:48:52.872Z');
INSERT INTO public.kysely_migration VALUES ('005-ownership', '2027-01-11T05:48:52.893Z');
INSERT INTO public.kysely_migration VALUES ('006-store-codes', '2027-01-11T07:33:30.935Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.offer_codes VALUES ('4HDR9TX444RW', '4HDR-9TX4-44RW', 'school', 1, 0, false, 'Dev Rao');
INSERT INTO public.offer_codes VALUES ('APP1E1111', 'APPLE1111', 'spring-ios', 1, 0, false, NULL);
INSERT INTO public.offer_codes VALUES ('APP1E2222', 'APPLE2222', 'spring-ios', 1, 0, false, NULL);
INSERT INTO public.offer_codes VALUES ('T3VCP7NNNERE', 'T3VC-P7NN-NERE', 'school', 1, 1, false, 'Ann Lee');
INSERT INTO public.offer_codes VALUES ('3PPXN7WNAWFK', '3PPX-N7WN-AWFK', 'school', 1, 1, false, 'Bo Chen');
INSERT INTO public.offer_codes VALUES ('3AEJNXTEFMDY', '3AEJ-NXTE-FMDY', 'school', 1, 0, true, 'Carla Díaz');
INSERT INTO public.offer_codes VALUES ('F1Y2027', 'FLY-2027', 'airshow', 4, 2, false, NULL);
INSERT INTO public.offer_codes VALUES ('FK4TK4DFYEMV', 'FK4T-K4DF-YEMV', 'school', 1, 1, false, 'Eve Stone');
INSERT INTO public.owners VALUES ('0487de8b-bddc-48e2-9909-75ce8b117cec', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('2d5a0fc0-f0c3-4ccb-9d6d-09060d426943', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('806b3d75-994b-405b-a218-2bd87ecf85ab', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('3ec56924-4c49-4544-96d5-e57b736f70de', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('8cf080fb-e99b-4830-a284-05a3cde11806', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('095191c4-c3e3-4f87-a326-90c1e25f90b5', true, '2027-03-10 15:00:00+00');
INSERT INTO public.owners VALUES ('ac4ffb46-9731-4169-b812-682ffe21c6ea', false, '2027-03-10 15:00:30+00');
INSERT INTO public.sessions VALUES ('DE5A61BxT6zrv6ObQx-u-D5DXyRWMQBfQW6VQHSWjWk', '0487de8b-bddc-48e2-9909-75ce8b117cec', NULL, NULL);
INSERT INTO public.sessions VALUES ('-wgnhthlqfsUzgWZwpwQeywCBEb6uxpHm1YHeu4d_wQ', '0487de8b-bddc-48e2-9909-75ce8b117cec', '2d5a0fc0-f0c3-4ccb-9d6d-09060d426943', 'sign-up');
INSERT INTO public.sessions VALUES ('mDgk3sorYL5RWg3O3tzI-SH-x-4lvEYa3ERa4vudaNE', '806b3d75-994b-405b-a218-2bd87ecf85ab', NULL, NULL);
INSERT INTO public.sessions VALUES ('NUBPAQWh2e6xqU3zFwJ-E_NGcEmGtNj0i9hkovLgIrA', '095191c4-c3e3-4f87-a326-90c1e25f90b5', NULL, NULL);
INSERT INTO public.sessions VALUES ('HsepDe6RrpAJ0nnfNeYVnkOq-HDjeEa9187TmNiKZwM', '3ec56924-4c49-4544-96d5-e57b736f70de', NULL, NULL);
INSERT INTO public.sessions VALUES ('NH40AsdeNrhsUIbmUms_sobx9kLdxnii8t4p-PYy0Do', '8cf080fb-e99b-4830-a284-05a3cde11806', NULL, NULL);
INSERT INTO public.sessions VALUES ('bA-vm3IOnJKaUgFTVN8VR8zFb0p_oT7AURMttyhbqTM', 'ac4ffb46-9731-4169-b812-682ffe21c6ea', NULL, NULL);
INSERT INTO public.store_codes VALUES ('APPLE4444', 'school', false);
INSERT INTO public.store_codes VALUES ('APPLE3333', 'school', true);
INSERT INTO public.tries VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 'Kw32o3Ean-FJCvBlr7COuT16yoPkMirLGSnOSprO0X8', '2027-03-10 15:15:00+00');
INSERT INTO public.tries VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 'X3YpSEbnrzdzB3Vx1OlTUFCWuEjlg9AXpd_l818H5xc', '2027-03-10 15:15:00+00');
INSERT INTO public.tries VALUES ('qYfmKWqCr6zHbXNFupbmpxzSmp_tLmCmFM5X0_kAPYw', 'DtaNXuZ_buWRmz3p1bVvmldZLzbHx8YWbWfQgwGeLsY', '2027-03-10 15:15:00+00');
SELECT pg_catalog.setval('public.grants_id_seq', 5, true);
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
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_store_code_key UNIQUE (store_code);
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
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.source_entries
    ADD CONSTRAINT source_entries_pkey PRIMARY KEY (source, key);
ALTER TABLE ONLY public.source_states
    ADD CONSTRAINT source_states_pkey PRIMARY KEY (source);
ALTER TABLE ONLY public.store_codes
    ADD CONSTRAINT store_codes_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_key PRIMARY KEY (owner_id, store, purchase_id);
ALTER TABLE ONLY public.tries
    ADD CONSTRAINT tries_key PRIMARY KEY (key, guess);
CREATE INDEX grants_campaign ON public.grants USING btree (campaign);
CREATE INDEX grants_code_key ON public.grants USING btree (code_key);
CREATE INDEX grants_install_id ON public.grants USING btree (install_id);
CREATE INDEX grants_owner_id ON public.grants USING btree (owner_id);
CREATE INDEX offer_codes_campaign ON public.offer_codes USING btree (campaign, key);
CREATE INDEX sessions_account ON public.sessions USING btree (account_id);
CREATE INDEX sessions_install ON public.sessions USING btree (install_id);
CREATE INDEX store_codes_campaign ON public.store_codes USING btree (campaign, taken);
CREATE INDEX subscriptions_purchase ON public.subscriptions USING btree (purchase_id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_id_fkey FOREIGN KEY (id) REFERENCES public.owners(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.briefings
    ADD CONSTRAINT briefings_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.histories(account_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_campaign_fkey FOREIGN KEY (campaign) REFERENCES public.campaigns(name);
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_code_key_fkey FOREIGN KEY (code_key) REFERENCES public.offer_codes(key);
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_install_id_fkey FOREIGN KEY (install_id) REFERENCES public.owners(id);
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.owners(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.grants
    ADD CONSTRAINT grants_store_code_fkey FOREIGN KEY (store_code) REFERENCES public.store_codes(code);
ALTER TABLE ONLY public.histories
    ADD CONSTRAINT histories_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.offer_codes
    ADD CONSTRAINT offer_codes_campaign_fkey FOREIGN KEY (campaign) REFERENCES public.campaigns(name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_install_id_fkey FOREIGN KEY (install_id) REFERENCES public.owners(id);
ALTER TABLE ONLY public.store_codes
    ADD CONSTRAINT store_codes_campaign_fkey FOREIGN KEY (campaign) REFERENCES public.campaigns(name);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.owners(id) ON DELETE CASCADE;
