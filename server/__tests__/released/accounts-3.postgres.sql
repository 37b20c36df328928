SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.account (
    id text NOT NULL,
    "userId" text NOT NULL,
    "accountId" text NOT NULL,
    "providerId" text NOT NULL,
    password text,
    "accessToken" text,
    "refreshToken" text,
    "idToken" text,
    "accessTokenExpiresAt" timestamp with time zone,
    "refreshTokenExpiresAt" timestamp with time zone,
    scope text,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.favorite (
    "userId" text NOT NULL,
    id text NOT NULL,
    sequence bigint NOT NULL,
    bytes integer NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "futureWrite" text,
    content text
);
CREATE TABLE public."favoriteLedger" (
    "userId" text NOT NULL,
    sequence bigint NOT NULL,
    "liveCount" integer DEFAULT 0 NOT NULL,
    bytes integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."landLocatorFormat" (
    version integer
);
CREATE TABLE public."oauthAccessToken" (
    id text NOT NULL,
    token text NOT NULL,
    "clientId" text NOT NULL,
    "sessionId" text,
    scopes jsonb NOT NULL,
    revoked timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "referenceId" text,
    "authorizationCodeId" text,
    resources jsonb,
    "requestedUserInfoClaims" jsonb,
    confirmation jsonb,
    "userId" text,
    "refreshId" text
);
CREATE TABLE public."oauthClient" (
    id text NOT NULL,
    "clientId" text NOT NULL,
    "userId" text,
    "redirectUris" jsonb NOT NULL,
    "createdAt" timestamp with time zone,
    "updatedAt" timestamp with time zone,
    "clientSecret" text,
    "clientDiscoveryId" text,
    "subjectType" text,
    name text,
    uri text,
    icon text,
    tos text,
    policy text,
    "softwareId" text,
    "softwareVersion" text,
    "softwareStatement" text,
    "backchannelLogoutUri" text,
    "tokenEndpointAuthMethod" text,
    "applicationType" text,
    jwks text,
    "jwksUri" text,
    "referenceId" text,
    disabled boolean,
    "skipConsent" boolean,
    "enableEndSession" boolean,
    "backchannelLogoutSessionRequired" boolean,
    "requirePKCE" boolean,
    "dpopBoundAccessTokens" boolean,
    scopes jsonb,
    "clientCredentialsScopes" jsonb,
    contacts jsonb,
    "postLogoutRedirectUris" jsonb,
    "grantTypes" jsonb,
    "responseTypes" jsonb,
    metadata jsonb
);
CREATE TABLE public."oauthRefreshToken" (
    id text NOT NULL,
    token text NOT NULL,
    "clientId" text NOT NULL,
    "sessionId" text,
    scopes jsonb NOT NULL,
    revoked timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "referenceId" text,
    "authorizationCodeId" text,
    resources jsonb,
    "requestedUserInfoClaims" jsonb,
    confirmation jsonb,
    "userId" text NOT NULL,
    "rotationReplayResponse" text,
    "rotatedAt" timestamp with time zone,
    "rotationReplayExpiresAt" timestamp with time zone,
    "authTime" timestamp with time zone
);
CREATE TABLE public.session (
    id text NOT NULL,
    "userId" text NOT NULL,
    token text NOT NULL,
    "ipAddress" text,
    "userAgent" text,
    "expiresAt" timestamp with time zone NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."user" (
    id text NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    "emailVerified" boolean NOT NULL,
    image text,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "trialEndsAt" timestamp with time zone NOT NULL,
    "subscriptionStatus" text DEFAULT 'trialing'::text NOT NULL,
    "currentPeriodEnd" timestamp with time zone,
    "deletionRequestedAt" timestamp with time zone
);
CREATE TABLE public.verification (
    id text NOT NULL,
    identifier text NOT NULL,
    value text NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
INSERT INTO public.account VALUES ('TZ1viSgNXHdMsDEjyeeDuqDlG9ueJ6bD', 'YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', 'YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', 'credential', 'e5faba344e21226bc6429fd73a77d090:638a99c4871c9318b2a099a2fdef61207dcf4d4ecc39f089a5ec2e97f696b0c409468292ae14bafdc49ad094b4caa261d5f813585c588c50bafad2f6074e7a83', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 10:43:58.077+00', '2027-01-06 10:43:58.077+00');
INSERT INTO public.account VALUES ('JsxOvhTgIXU4VhIfZBx4g5geoshTQVGS', '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', 'credential', '3dff7e95f00076b4dcc3186b43101f79:797e475238031fb49f02b6640ead6f27ff631f1fc8fed275d575a93d12bbc36c7975ab7a1fd8b08574f17190a6305a1d74af1fe651d72ed325a29489ca012527', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 10:43:58.349+00', '2027-01-06 10:43:58.349+00');
INSERT INTO public.account VALUES ('K2xh1F0PWk8w0TjE38CsE3zFXa7p1IvC', 'fyfU6g0xJvkUuSxsb9vydYvX6XyNR71y', 'fyfU6g0xJvkUuSxsb9vydYvX6XyNR71y', 'credential', 'c72cda38863a793f301df07ac4ca69c8:eafdbef768febea890ced54b14acdb5b75c17e4857f1ff69aa49ba6807a140f33518d38e9c56840e0e05ee3dde2fb06ba49b661eadb1a32cddc659f8b87967e0', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-06 10:43:58.571+00', '2027-01-06 10:43:58.571+00');
INSERT INTO public.favorite VALUES ('YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', '00000000-0000-4000-8000-000000000001', 1, 864, '2024-03-01 12:00:00.125+00', '2024-03-01 12:00:00.125+00', NULL, '{"label":"Peña’s pasture 🌾","note":"Gate code 4417\nAsk for \"the \\ key\"; it''s red","result":{"description":"Section 14, Township 12 South, Range 5 West, 6th P.M.","centerLat":39.009149,"centerLon":-97.844811,"mtrs":"6 12S 5W 14","state":"KS","county":"Lincoln","counties":["Lincoln"],"meridianName":"Sixth Principal Meridian","polygon":{"type":"Polygon","coordinates":[[[-97.8541,39.0019],[-97.835522,39.0019],[-97.835522,39.016397],[-97.8541,39.016397],[-97.8541,39.0019]]]},"areaAcres":639.94,"basis":"surveyed","tract":{"state":"KS","meridian":6,"township":12,"townshipDir":"S","range":5,"rangeDir":"W","section":14,"parts":[],"lots":[]},"notices":[]}}');
INSERT INTO public.favorite VALUES ('YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', '00000000-0000-4000-8000-000000000002', 2, 891, '2024-03-02 12:00:00.225+00', '2024-03-02 12:00:00.225+00', NULL, '{"label":"","note":null,"result":{"description":"NE¼ of Section 20, Township 20 South, Range 10 West, 6th P.M.","centerLat":38.300368,"centerLon":-98.447462,"mtrs":"6 20S 10W 20 NE","state":"KS","county":"Rice","counties":["Rice"],"meridianName":"Sixth Principal Meridian","polygon":{"type":"Polygon","coordinates":[[[-98.442813,38.303989],[-98.4521125,38.3039895],[-98.4521115,38.3003685],[-98.4521105,38.2967475],[-98.4474607,38.2967472],[-98.442811,38.296747],[-98.442813,38.303989]]]},"areaAcres":161.59,"basis":"estimated","accuracyM":170,"tract":{"state":"KS","meridian":6,"township":20,"townshipDir":"S","range":10,"rangeDir":"W","section":20,"parts":["NE"],"lots":[]},"notices":[]}}');
INSERT INTO public.favorite VALUES ('84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '00000000-0000-4000-8000-000000000001', 1, 891, '2024-03-01 12:00:00.125+00', '2024-03-01 12:00:00.125+00', NULL, '{"label":"Stock tank","note":"Dry in August","result":{"description":"Section 14, Township 12 South, Range 5 West, 6th P.M.","centerLat":39.009149,"centerLon":-97.844811,"mtrs":"6 12S 5W 14","state":"KS","county":"Lincoln","counties":["Lincoln"],"meridianName":"Sixth Principal Meridian","polygon":{"type":"Polygon","coordinates":[[[-97.8541,39.0019],[-97.835522,39.0019],[-97.835522,39.016397],[-97.8541,39.016397],[-97.8541,39.0019]]]},"areaAcres":639.94,"basis":"surveyed","tract":{"state":"KS","meridian":6,"township":12,"townshipDir":"S","range":5,"rangeDir":"W","section":14,"parts":[],"lots":[]},"point":{"lat":39.014584,"lon":-97.837844,"parts":["NE","NE"],"lot":null},"notices":[]}}');
INSERT INTO public.favorite VALUES ('84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '00000000-0000-4000-8000-000000000002', 4, 1022, '2024-03-02 12:00:00.225+00', '2024-03-05 12:00:00.525+00', NULL, '{"label":"Well 2","note":"Spudded in March","result":{"description":"Section 14, Township 12 South, Range 5 West, 6th P.M., 330 ft from the north line and 660 ft from the east line","centerLat":39.009149,"centerLon":-97.844811,"mtrs":"6 12S 5W 14 330FNL 660FEL","state":"KS","county":"Lincoln","counties":["Lincoln"],"meridianName":"Sixth Principal Meridian","polygon":{"type":"Polygon","coordinates":[[[-97.8541,39.0019],[-97.835522,39.0019],[-97.835522,39.016397],[-97.8541,39.016397],[-97.8541,39.0019]]]},"areaAcres":639.94,"basis":"surveyed","tract":{"state":"KS","meridian":6,"township":12,"townshipDir":"S","range":5,"rangeDir":"W","section":14,"parts":[],"lots":[],"footage":[{"feet":330,"from":"N"},{"feet":660,"from":"E"}]},"point":{"lat":39.015491,"lon":-97.837844,"parts":["NE","NE"],"lot":null},"notices":[]}}');
INSERT INTO public.favorite VALUES ('84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '00000000-0000-4000-8000-000000000003', 5, 200, '2024-03-03 12:00:00.325+00', '2024-03-06 12:00:00.625+00', NULL, NULL);
INSERT INTO public.favorite VALUES ('fyfU6g0xJvkUuSxsb9vydYvX6XyNR71y', '00000000-0000-4000-8000-000000000001', 1, 834, '2024-03-01 12:00:00.125+00', '2024-03-01 12:00:00.125+00', NULL, '{"label":"Old lease","note":"Ends in May","result":{"description":"Lot 1 of Section 2, Township 12 South, Range 5 West, 6th P.M.","centerLat":39.04385,"centerLon":-97.837844,"mtrs":"6 12S 5W 2 L1","state":"KS","county":"Lincoln","counties":["Lincoln"],"meridianName":"Sixth Principal Meridian","polygon":{"type":"Polygon","coordinates":[[[-97.840166,39.041766],[-97.835522,39.041766],[-97.835522,39.045933],[-97.840166,39.045933],[-97.840166,39.041766]]]},"areaAcres":45.96,"basis":"surveyed","tract":{"state":"KS","meridian":6,"township":12,"townshipDir":"S","range":5,"rangeDir":"W","section":2,"parts":[],"lots":[1]},"notices":[]}}');
INSERT INTO public."favoriteLedger" VALUES ('YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', 2, 2, 1755);
INSERT INTO public."favoriteLedger" VALUES ('84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', 5, 2, 2113);
INSERT INTO public."favoriteLedger" VALUES ('fyfU6g0xJvkUuSxsb9vydYvX6XyNR71y', 1, 1, 834);
INSERT INTO public."landLocatorFormat" VALUES (3);
INSERT INTO public."oauthAccessToken" VALUES ('uxzFNxjFrhVDIKgbG73chupNkLhizUT2', 'g_zhJ1yjfHo1aqQsw4jZQt6qbjG35k0y07GyHB1DQQw', 'land-locator-app', 'Nrpm0YlsgqgQd2BCIyeiD0k6puTLo9d6', '["email", "offline_access"]', NULL, '2027-01-06 10:43:58+00', '2027-01-06 11:43:58+00', NULL, 'R303BiMd5SNobZrIXyWvFCM3Ymhg3N3XSf7pBT-xWEA', NULL, NULL, NULL, 'YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', 'CSMk6SArUJixYDxwEAwfXD8lpD17dJns');
INSERT INTO public."oauthAccessToken" VALUES ('hDPSt0Gk020sIsiTI1MmSMR6dgAFHOSe', 'xiN3DG6yL_hENJPiYos1nfb9Qm5lq6UUTMZTmU6n9AE', 'land-locator-app', 'NSKyz3fzqZCQneYqrr9W3wj19rBscayb', '["email", "offline_access"]', NULL, '2027-01-06 10:43:58+00', '2027-01-06 11:43:58+00', NULL, 'm8ox2o89bi91O94us9qxIW44-Y3CKuS-RudR721ySPk', NULL, NULL, NULL, '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '548JAM1Ib0XTrXMwD1Rbg0v2zjEt7UbF');
INSERT INTO public."oauthAccessToken" VALUES ('PFR8anzGEXPY98TybM7RPY3UKhMZPvGj', 'jY_X_081qqU_gMj1TxT5Le8kQhWO0cZuWmAnFdwPC1Q', 'land-locator-app', 'MjLKoKmPH7yF3FNVShGIrT4ci6maJUly', '["email", "offline_access"]', NULL, '2027-01-06 10:44:00+00', '2027-01-06 11:44:00+00', NULL, 'hPCjdTU5Oel3zQC4YxQ0ZUl4voofssyDB_ubrsXMefQ', NULL, NULL, NULL, '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', 'F7ethBi8OARJ9EdnsPAcQDFnjCWmAEcZ');
INSERT INTO public."oauthClient" VALUES ('land-locator-app', 'land-locator-app', NULL, '["com.landlocator.app:/auth"]', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'none', 'native', NULL, NULL, NULL, NULL, true, NULL, NULL, true, NULL, '["email", "offline_access"]', NULL, NULL, NULL, '["authorization_code", "refresh_token"]', NULL, NULL);
INSERT INTO public."oauthRefreshToken" VALUES ('CSMk6SArUJixYDxwEAwfXD8lpD17dJns', 'mm2nhGh02FSfvxRaj-jzroMX150PQmcpQXTW0WNFXMI', 'land-locator-app', 'Nrpm0YlsgqgQd2BCIyeiD0k6puTLo9d6', '["email", "offline_access"]', NULL, '2027-01-06 10:43:58+00', '2028-02-10 10:43:58+00', NULL, 'R303BiMd5SNobZrIXyWvFCM3Ymhg3N3XSf7pBT-xWEA', NULL, NULL, NULL, 'YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', NULL, NULL, NULL, '2027-01-06 10:43:58.081+00');
INSERT INTO public."oauthRefreshToken" VALUES ('548JAM1Ib0XTrXMwD1Rbg0v2zjEt7UbF', 's5it_trd9Xp6L2hlrXIPttxZk_yGMKxDo2Ry9P4hvbM', 'land-locator-app', 'NSKyz3fzqZCQneYqrr9W3wj19rBscayb', '["email", "offline_access"]', NULL, '2027-01-06 10:43:58+00', '2028-02-10 10:43:58+00', NULL, 'm8ox2o89bi91O94us9qxIW44-Y3CKuS-RudR721ySPk', NULL, NULL, NULL, '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', NULL, NULL, NULL, '2027-01-06 10:43:58.35+00');
INSERT INTO public."oauthRefreshToken" VALUES ('F7ethBi8OARJ9EdnsPAcQDFnjCWmAEcZ', 'po6H5pZzkToB37dXOLeNYs2H3TebknD1qBtWbAb1XLI', 'land-locator-app', 'MjLKoKmPH7yF3FNVShGIrT4ci6maJUly', '["email", "offline_access"]', NULL, '2027-01-06 10:44:00+00', '2028-02-10 10:44:00+00', NULL, 'hPCjdTU5Oel3zQC4YxQ0ZUl4voofssyDB_ubrsXMefQ', NULL, NULL, NULL, '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', NULL, NULL, NULL, '2027-01-06 10:43:59.993+00');
INSERT INTO public.session VALUES ('Nrpm0YlsgqgQd2BCIyeiD0k6puTLo9d6', 'YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', 'oKg43KgmWKX8nTGBetnvDCCmgk44CxRk', '', '', '2027-01-06 11:43:58.08+00', '2027-01-06 10:43:58.081+00', '2027-01-06 10:43:58.081+00');
INSERT INTO public.session VALUES ('NSKyz3fzqZCQneYqrr9W3wj19rBscayb', '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', 'CpQpnGCmkGXg7DuMWOzFkIYtat9E5GW5', '', '', '2027-01-06 11:43:58.35+00', '2027-01-06 10:43:58.35+00', '2027-01-06 10:43:58.35+00');
INSERT INTO public.session VALUES ('MjLKoKmPH7yF3FNVShGIrT4ci6maJUly', '84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', 'ikg7bdw09NFWQuMqZNivhdC5d9RHZ0Sx', '', '', '2027-01-06 11:43:59.993+00', '2027-01-06 10:43:59.993+00', '2027-01-06 10:43:59.993+00');
INSERT INTO public."user" VALUES ('YXK6qm50WUgOb7lfd7noAth56wpj3Y5C', '', 'trial@example.com', false, NULL, '2027-01-06 10:43:58.072+00', '2027-01-06 10:43:58.072+00', '2027-01-13 10:43:58.072+00', 'trialing', NULL, NULL);
INSERT INTO public."user" VALUES ('84Jr2gbg6I5iMucD7KzsghaCDG2PmMUE', '', 'paying@example.com', false, NULL, '2027-01-06 10:43:58.347+00', '2027-01-06 10:43:59.538+00', '2027-01-13 10:43:58.347+00', 'active', '2031-05-01 12:00:00+00', NULL);
INSERT INTO public."user" VALUES ('fyfU6g0xJvkUuSxsb9vydYvX6XyNR71y', '', 'leaving@example.com', false, NULL, '2027-01-06 10:43:58.569+00', '2027-01-06 10:43:58.569+00', '2027-01-13 10:43:58.569+00', 'trialing', NULL, '2027-01-06 10:44:00.053+00');
ALTER TABLE ONLY public.account
    ADD CONSTRAINT account_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."favoriteLedger"
    ADD CONSTRAINT "favoriteLedger_pkey" PRIMARY KEY ("userId");
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_token_key" UNIQUE (token);
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_clientId_key" UNIQUE ("clientId");
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_token_key" UNIQUE (token);
ALTER TABLE ONLY public.session
    ADD CONSTRAINT session_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session
    ADD CONSTRAINT session_token_key UNIQUE (token);
ALTER TABLE ONLY public."user"
    ADD CONSTRAINT user_email_key UNIQUE (email);
ALTER TABLE ONLY public."user"
    ADD CONSTRAINT user_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.verification
    ADD CONSTRAINT verification_pkey PRIMARY KEY (id);
CREATE INDEX "account_userId_idx" ON public.account USING btree ("userId");
CREATE UNIQUE INDEX "favorite_userId_id_uidx" ON public.favorite USING btree ("userId", id);
CREATE UNIQUE INDEX "favorite_userId_sequence_uidx" ON public.favorite USING btree ("userId", sequence);
CREATE INDEX "oauthAccessToken_authorizationCodeId_idx" ON public."oauthAccessToken" USING btree ("authorizationCodeId");
CREATE INDEX "oauthAccessToken_expiresAt_idx" ON public."oauthAccessToken" USING btree ("expiresAt");
CREATE INDEX "oauthAccessToken_refreshId_idx" ON public."oauthAccessToken" USING btree ("refreshId");
CREATE INDEX "oauthAccessToken_sessionId_idx" ON public."oauthAccessToken" USING btree ("sessionId");
CREATE INDEX "oauthAccessToken_userId_idx" ON public."oauthAccessToken" USING btree ("userId");
CREATE INDEX "oauthRefreshToken_authorizationCodeId_idx" ON public."oauthRefreshToken" USING btree ("authorizationCodeId");
CREATE INDEX "oauthRefreshToken_expiresAt_idx" ON public."oauthRefreshToken" USING btree ("expiresAt");
CREATE INDEX "oauthRefreshToken_sessionId_idx" ON public."oauthRefreshToken" USING btree ("sessionId");
CREATE INDEX "oauthRefreshToken_userId_idx" ON public."oauthRefreshToken" USING btree ("userId");
CREATE INDEX "session_userId_idx" ON public.session USING btree ("userId");
CREATE INDEX "user_deletionRequestedAt_idx" ON public."user" USING btree ("deletionRequestedAt");
CREATE INDEX verification_identifier_idx ON public.verification USING btree (identifier);
ALTER TABLE ONLY public.account
    ADD CONSTRAINT "account_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."favoriteLedger"
    ADD CONSTRAINT "favoriteLedger_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favorite
    ADD CONSTRAINT "favorite_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_refreshId_fkey" FOREIGN KEY ("refreshId") REFERENCES public."oauthRefreshToken"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.session(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.session(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.session
    ADD CONSTRAINT "session_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
