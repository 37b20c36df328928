openapi: 3.1.0
info:
  title: Land Description Locator
  version: '1'
  description: The backend's HTTP API. docs/api.md explains the sign-in flow and the sync rules.
security:
  - accessToken: []

paths:
  /health:
    get:
      summary: Whether the server can reach its database
      security: []
      responses:
        '200':
          description: It can
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { const: ok } } }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me:
    get:
      summary: The signed-in account
      responses: &meResponses
        '200':
          description: The account
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
                type: object
                required: [supportEmail]
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /me/deletion:
    post:
      summary: Mark the account for deletion and end all its sign-ins
      responses: *meResponses

  /me/confirmation:
    post:
      summary: Mail a link that confirms the account's email, unless it is confirmed
      responses: *meResponses

  /lookup/section:
    get:
      summary: Locate a section
      parameters:
        - $ref: '#/components/parameters/state'
        - $ref: '#/components/parameters/meridianCode'
        - $ref: '#/components/parameters/township'
        - $ref: '#/components/parameters/townshipDir'
        - $ref: '#/components/parameters/range'
        - $ref: '#/components/parameters/rangeDir'
        - $ref: '#/components/parameters/section'
      responses: &lookupResponses
        '200':
          description: The land
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LandResult' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '404':
          description: '`outside_coverage` or `section_not_found`'
          content: &error
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '409':
          description: '`ambiguous` or `several_tracts`, with `candidates`'
          content: *error
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lookup/quarter:
    get:
      summary: Locate a quarter or a quarter-quarter
      parameters:
        - $ref: '#/components/parameters/state'
        - $ref: '#/components/parameters/meridianCode'
        - $ref: '#/components/parameters/township'
        - $ref: '#/components/parameters/townshipDir'
        - $ref: '#/components/parameters/range'
        - $ref: '#/components/parameters/rangeDir'
        - $ref: '#/components/parameters/section'
        - { name: quarter, in: query, required: true, schema: { enum: [NE, NW, SE, SW] } }
        - { name: quarterQuarter, in: query, schema: { enum: [NE, NW, SE, SW] } }
      responses: *lookupResponses

  /lookup/mtrs:
    get:
      summary: Locate an MTRS string or a description in words
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 2000 } }
        - $ref: '#/components/parameters/state'
      responses: *lookupResponses

  /lookup/point:
    get:
      summary: Find the section at a point
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number } }
        - { name: lon, in: query, required: true, schema: { type: number } }
        - { name: divisions, in: query, schema: { type: boolean } }
      responses: *lookupResponses

  /lookup/text:
    post:
      summary: Locate every tract of a text, or coordinates, or a map link
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TextQuery'
      responses:
        '200':
          description: The tracts
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tracts'
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '404': { description: '`outside_coverage` or `section_not_found`', content: *error }
        '409': { description: '`ambiguous`, with `candidates`', content: *error }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lookup/batch:
    post:
      summary: Locate up to 100 texts, of 20,000 characters in all
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [queries]
              properties:
                queries:
                  {
                    type: array,
                    minItems: 1,
                    maxItems: 100,
                    items: { $ref: '#/components/schemas/TextQuery' },
                  }
      responses:
        '200':
          description: An answer for each query, in order
          content:
            application/json:
              schema:
                type: object
                required: [answers]
                properties:
                  answers:
                    type: array
                    items:
                      oneOf:
                        [
                          { $ref: '#/components/schemas/Tracts' },
                          { $ref: '#/components/schemas/Error' },
                        ]
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lookup/neighbors:
    get:
      summary: The township of the section at a point, and the ring of sections around it
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number } }
        - { name: lon, in: query, required: true, schema: { type: number } }
      responses:
        '200':
          description: The sections, by where they lie
          content:
            application/json:
              schema:
                type: object
                required: [cells]
                properties:
                  cells:
                    type: array
                    items:
                      type: object
                      required: [column, row, section, mtrs, state, centerLat, centerLon]
                  quarterLines: { type: array }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '404': { description: '`outside_coverage` or `section_not_found`', content: *error }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /townships:
    get:
      summary: Township labels for the map
      parameters:
        - $ref: '#/components/parameters/bbox'
      responses:
        '200':
          description: GeoJSON
          content:
            application/json:
              schema:
                type: object
                required: [type, features]
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /packs:
    get:
      summary: The states that can be downloaded
      responses:
        '200':
          description: A pack a state
          content:
            application/json:
              schema:
                type: object
                required: [packs]
                properties:
                  packs:
                    type: array
                    items:
                      type: object
                      required: [state, version, bytes]
                      properties:
                        state: { $ref: '#/components/schemas/State' }
                        version: { type: string }
                        bytes: { type: integer }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /packs/{state}:
    get:
      summary: A state's pack. Its ETag is its version, and Range and If-Range resume it.
      parameters:
        - { name: state, in: path, required: true, schema: { $ref: '#/components/schemas/State' } }
      responses:
        '200': { description: The pack, content: { application/octet-stream: {} } }
        '206': { description: The range asked for, content: { application/octet-stream: {} } }
        '304': { description: Not changed }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '404': { description: '`not_found`', content: *error }
        '412': { description: The pack has been replaced }
        '416': { description: The range is past the end }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /sections:
    get:
      summary: Section outlines for the map, at most 600
      parameters:
        - { name: quarterLines, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/bbox'
      responses:
        '200':
          description: Outlines
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outlines' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '402': { $ref: '#/components/responses/SubscriptionRequired' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /counties:
    get:
      summary: County outlines for the map
      parameters:
        - $ref: '#/components/parameters/bbox'
      responses:
        '200':
          description: Outlines
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outlines' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /favorites:
    get:
      summary: Changes since a cursor, deleted favourites included
      parameters:
        - { name: since, in: query, schema: { type: string } }
        - { name: history, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page, in the order in which the server took the changes
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [favorites, cursor, hasMore]
                properties:
                  favorites:
                    type: array
                    maxItems: 500
                    items: { $ref: '#/components/schemas/Favorite' }
                  cursor: { type: string }
                  hasMore: { type: boolean }
                  restarted: { $ref: '#/components/schemas/Restarted' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      summary: Merge up to 250 favourites, each with its history
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [favorites]
              properties:
                since: { type: string }
                favorites: { type: array, maxItems: 250, items: { type: object } }
      responses:
        '200':
          description: The merged versions, and those refused
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [favorites, refused, cursor]
                properties:
                  favorites: { type: array, items: { $ref: '#/components/schemas/Favorite' } }
                  refused: { type: array, items: { type: object, required: [id, error] } }
                  cursor: { type: string }
                  restarted: { $ref: '#/components/schemas/Restarted' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /favorites/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      summary: Create, change or restore a favourite
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                label: { type: string, maxLength: 60 }
                note: { type: [string, 'null'], maxLength: 2000 }
                list:
                  { type: [string, 'null'], maxLength: 60, description: Left as it is when absent }
                result: { $ref: '#/components/schemas/SavedResult' }
                createdAt: { $ref: '#/components/schemas/Time' }
                updatedAt: { $ref: '#/components/schemas/Time' }
                deleted: { type: boolean }
              anyOf:
                - required: [label, result]
                - { required: [deleted], properties: { deleted: { const: true } } }
      responses: &favoriteResponses
        '200':
          description: The version that won
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Favorite' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '409': { description: '`limit_reached`', content: *error }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      summary: Mark a favourite deleted
      parameters:
        - name: updatedAt
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Time' }
      responses: *favoriteResponses

  /subscriptions:
    put:
      summary: Set an account's subscription, for the website
      security:
        - subscriptionSecret: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              oneOf: [{ required: [id] }, { required: [email] }]
              properties:
                id: { type: string }
                email: { type: string, format: email }
                status: { $ref: '#/components/schemas/SubscriptionStatus' }
                currentPeriodEnd:
                  type: [string, 'null']
                  description: An ISO date or time. Null clears it; absent leaves it.
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '400': { $ref: '#/components/responses/Invalid' }
        '401': { $ref: '#/components/responses/Unauthenticated' }
        '404':
          description: '`account_not_found`, or `not_found` when the server has no secret'
          content: *error
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /website:
    get:
      summary: The website that sells subscriptions
      security: []
      responses:
        '200':
          description: A plain page, when WEBSITE_URL is not set
          content: { text/html: {} }
        '302': { description: To WEBSITE_URL }

  /api/auth/oauth2/authorize:
    get:
      summary: Start the authorization code flow
      security: []
      parameters:
        - { name: response_type, in: query, required: true, schema: { const: code } }
        - { name: client_id, in: query, required: true, schema: { type: string } }
        - { name: redirect_uri, in: query, required: true, schema: { type: string } }
        - { name: code_challenge, in: query, required: true, schema: { type: string } }
        - { name: code_challenge_method, in: query, required: true, schema: { const: S256 } }
        - { name: scope, in: query, schema: { type: string, default: email offline_access } }
        - { name: state, in: query, schema: { type: string } }
        - { name: prompt, in: query, schema: { enum: [login, create] } }
      responses:
        '302': { description: 'To a hosted page, or back to the client with an OAuth error' }
        '200': { $ref: '#/components/responses/NextAddress' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /api/auth/oauth2/token:
    post:
      summary: Exchange a code or a refresh token
      security: [{}, { websiteClient: [] }]
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [grant_type]
              properties:
                grant_type: { enum: [authorization_code, refresh_token] }
                client_id: { type: string }
                code: { type: string }
                code_verifier: { type: string }
                redirect_uri: { type: string }
                refresh_token: { type: string }
                account_id:
                  { type: string, description: Lets a refused refresh say `account_deleted` }
      responses:
        '200':
          description: New tokens
          content:
            application/json:
              schema:
                type: object
                required: [access_token, token_type, expires_in, scope]
                properties:
                  access_token: { type: string }
                  refresh_token: { type: string }
                  token_type: { const: Bearer }
                  expires_in: { type: integer }
                  scope: { type: string }
        '400': { $ref: '#/components/responses/OAuthError' }
        '401': { $ref: '#/components/responses/OAuthError' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /api/auth/oauth2/revoke:
    post:
      summary: End one device's sign-in
      security: [{}, { websiteClient: [] }]
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, description: An access or a refresh token }
                client_id: { type: string }
      responses:
        '200':
          description: Ended, or not known
          content:
            application/json:
              schema: { type: object }
        '400': { $ref: '#/components/responses/OAuthError' }
        '401': { $ref: '#/components/responses/OAuthError' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /api/auth/sign-up/email:
    post:
      summary: The hosted create-account form
      security: []
      requestBody: &credentials
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, format: email }
                password: { type: string, minLength: 8, maxLength: 128 }
                oauth_query: { type: string, description: The hosted page's own query string }
      responses: &formResponses
        '200': { $ref: '#/components/responses/NextAddress' }
        '400': { description: '`invalid_query` or `link_expired`', content: *error }
        '401': { description: '`wrong_credentials`', content: *error }
        '403': { description: '`account_deleted` or `wrong_origin`', content: *error }
        '409': { description: '`email_taken`', content: *error }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /api/auth/sign-in/email:
    post:
      summary: The hosted sign-in form
      security: []
      requestBody: *credentials
      responses: *formResponses

  /api/auth/reset-password:
    post:
      summary: The hosted new-password form
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, newPassword]
              properties:
                token: { type: string }
                newPassword: { type: string, minLength: 8, maxLength: 128 }
      responses: *formResponses

  /api/auth/request-password-reset:
    post:
      summary: The hosted forgotten-password form. It answers alike for every email
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, format: email }
      responses: *formResponses

  /api/auth/confirm-email:
    post:
      summary: The hosted form that a confirmation link opens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string }
                password: { type: string }
      responses: *formResponses

  /api/auth/delete-account:
    post:
      summary: The hosted form that asks for deletion without the app
      security: []
      requestBody: *credentials
      responses: *formResponses

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }
    subscriptionSecret: { type: http, scheme: bearer, description: SUBSCRIPTION_SECRET }
    websiteClient: { type: http, scheme: basic, description: The website's client id and secret }

  parameters:
    state: { name: state, in: query, schema: { $ref: '#/components/schemas/State' } }
    meridianCode: { name: meridianCode, in: query, schema: { type: integer } }
    township:
      name: township
      in: query
      required: true
      schema: { type: integer, minimum: 1, maximum: 200 }
    townshipDir: { name: townshipDir, in: query, schema: { enum: ['N', 'S'] } }
    range:
      name: range
      in: query
      required: true
      schema: { type: integer, minimum: 1, maximum: 200 }
    rangeDir: { name: rangeDir, in: query, schema: { enum: [E, W] } }
    section:
      name: section
      in: query
      required: true
      schema: { type: integer, minimum: 1, maximum: 36 }
    bbox:
      name: bbox
      in: query
      required: true
      description: west,south,east,north in decimal degrees
      schema: { type: string }

  responses:
    Invalid: { description: '`invalid_query`', content: *error }
    Unauthenticated: { description: '`unauthenticated`', content: *error }
    SubscriptionRequired: { description: '`subscription_required`', content: *error }
    TooLarge: { description: '`too_large`', content: *error }
    RateLimited: { description: '`rate_limited`, with a Retry-After header', content: *error }
    Unavailable:
      {
        description: '`unavailable`, `mail_unavailable` or `survey_not_installed`',
        content: *error,
      }
    NextAddress:
      description: Where the browser goes next, for a caller that asked for JSON
      content:
        application/json:
          schema: { type: object, required: [url], properties: { url: { type: [string, 'null'] } } }
    OAuthError:
      description: An error of RFC 6749. `invalid_grant` means that the sign-in has ended.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error: { type: string }
              error_description: { type: string }
              account_deleted: { const: true, description: The `account_id` sent was deleted }

  schemas:
    Time: { type: string, format: date-time }
    OptionalTime: { type: [string, 'null'], format: date-time }
    State: { enum: [CO, IA, KS, MN, MT, NE, ND, OK, SD] }
    SubscriptionStatus: { enum: [trialing, active, past_due, expired, none] }
    Strings: { type: array, items: { type: string } }

    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: { type: string }
            message: { type: string, minLength: 1 }
            field: { type: string }
            retryAfter: { type: integer, description: Seconds }
            notices: { $ref: '#/components/schemas/Strings' }
            candidates:
              type: array
              items:
                type: object
                required: [mtrs, description, state, county]
                properties:
                  mtrs: { type: string }
                  description: { type: string }
                  state: { type: [string, 'null'] }
                  county: { type: [string, 'null'] }
                  tract: { type: object }
                  centerLat: { type: [number, 'null'] }
                  centerLon: { type: [number, 'null'] }
                  choice: { description: Sent back beside the same text }

    Account:
      type: object
      additionalProperties: false
      required:
        - id
        - email
        - createdAt
        - trialEndsAt
        - subscriptionStatus
        - currentPeriodEnd
        - deletionRequestedAt
      properties:
        id: { type: string }
        email: { type: string, format: email }
        emailConfirmed: { type: boolean }
        subscriptionWaiting:
          type: boolean
          description: A subscription sent by email starts when the email is confirmed
        createdAt: { $ref: '#/components/schemas/Time' }
        trialEndsAt: { $ref: '#/components/schemas/Time' }
        subscriptionStatus: { $ref: '#/components/schemas/SubscriptionStatus' }
        currentPeriodEnd: { $ref: '#/components/schemas/OptionalTime' }
        deletionRequestedAt: { $ref: '#/components/schemas/OptionalTime' }
        supportEmail: { type: [string, 'null'] }

    Rings:
      type: array
      minItems: 1
      items:
        type: array
        minItems: 4
        items: { type: array, minItems: 2, maxItems: 2, items: { type: number } }

    Geometry:
      oneOf:
        - type: object
          required: [type, coordinates]
          properties:
            type: { const: Polygon }
            coordinates: { $ref: '#/components/schemas/Rings' }
        - type: object
          required: [type, coordinates]
          properties:
            type: { const: MultiPolygon }
            coordinates: { type: array, items: { $ref: '#/components/schemas/Rings' } }

    Tract:
      type: object
      additionalProperties: false
      required: [state, meridian, township, townshipDir, range, rangeDir, section, parts, lots]
      properties:
        state: { $ref: '#/components/schemas/State' }
        meridian: { type: integer }
        township: { type: number }
        townshipDir: { enum: ['N', 'S'] }
        range: { type: number }
        rangeDir: { enum: [E, W] }
        section: { type: integer }
        parts: { $ref: '#/components/schemas/Strings' }
        lots: { type: array, items: { type: [integer, string] } }
        townshipDup: { type: string }
        sectionDup: { type: string }
        land: { type: object, description: The land where parts and lots do not say it all }
        point: { type: object, description: A point that the text names }
        statedAcres: { type: number }
        footage: { $ref: '#/components/schemas/Footage' }

    Footage:
      type: array
      items:
        type: object
        required: [feet, from]
        properties: { feet: { type: number }, from: { enum: ['N', 'S', E, W] } }

    TextQuery:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 20000 }
        state: { $ref: '#/components/schemas/State' }
        choice: { description: From one of the candidates }
        point: { type: object, required: [lat, lon] }

    Tracts:
      type: object
      required: [tracts, areaAcres, notices]
      properties:
        tracts:
          type: array
          maxItems: 500
          items:
            oneOf:
              - $ref: '#/components/schemas/LandResult'
              - { type: object, required: [text, error] }
        areaAcres: { type: number }
        statedAcres: { type: [number, 'null'] }
        notices: { $ref: '#/components/schemas/Strings' }

    LandResult:
      type: object
      additionalProperties: false
      required:
        - description
        - mtrs
        - state
        - county
        - counties
        - meridianName
        - centerLat
        - centerLon
        - polygon
        - areaAcres
        - basis
        - extent
        - tract
        - notices
      properties:
        description: { type: string }
        mtrs: { type: string }
        state: { $ref: '#/components/schemas/State' }
        county: { type: [string, 'null'] }
        counties: { $ref: '#/components/schemas/Strings' }
        meridianName: { type: string }
        centerLat: { type: number }
        centerLon: { type: number }
        polygon: { $ref: '#/components/schemas/Geometry' }
        areaAcres: { type: number }
        basis: { enum: [surveyed, computed, estimated] }
        accuracyM: { type: number, description: Only when the basis is estimated }
        text: { type: string, description: The tract's own words }
        extent: { enum: [exact, within] }
        statedAcres: { type: number }
        traverse:
          type: object
          properties:
            beginning: { type: object, required: [lat, lon] }
            misclosureFeet: { type: number }
        divisions:
          type: object
          description: The quarter, forty and ten acres at a point, where asked for
          additionalProperties: { $ref: '#/components/schemas/LandResult' }
        tract: { $ref: '#/components/schemas/Tract' }
        point:
          type: object
          required: [lat, lon, parts, lot]
          properties:
            lat: { type: number }
            lon: { type: number }
            parts: { $ref: '#/components/schemas/Strings' }
            lot: { type: [integer, string, 'null'] }
            called: { const: true, description: The text names this point }
            footage: { $ref: '#/components/schemas/Footage' }
        notices: { $ref: '#/components/schemas/Strings' }

    Outlines:
      type: object
      additionalProperties: false
      required: [type, truncated, features]
      properties:
        type: { const: FeatureCollection }
        truncated: { type: boolean }
        features:
          type: array
          items:
            type: object
            required: [type, properties, geometry]
            properties:
              type: { const: Feature }
              geometry: { $ref: '#/components/schemas/Geometry' }
              properties:
                type: object
                oneOf:
                  - required: [mtrs, section, township, state, basis, centerLat, centerLon]
                  - required: [name, state]

    SavedResult:
      description: A LandResult, kept as it was sent. Only these fields are checked.
      type: object
      required: [description, centerLat, centerLon]
      properties:
        description: { type: string }
        centerLat: { type: number, minimum: -90, maximum: 90 }
        centerLon: { type: number, minimum: -180, maximum: 180 }

    Restarted:
      const: true
      description: The cursor is not from this database's past, so the list starts again

    Favorite:
      type: object
      additionalProperties: false
      required: [id, userId, label, note, result, createdAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string }
        label: { type: string, maxLength: 60 }
        note: { type: [string, 'null'], maxLength: 2000 }
        list: { type: string, maxLength: 60 }
        history: { type: object, description: See sync.md }
        result:
          oneOf: [{ $ref: '#/components/schemas/SavedResult' }, { type: 'null' }]
        createdAt: { $ref: '#/components/schemas/Time' }
        updatedAt: { $ref: '#/components/schemas/Time' }
        deleted: { type: boolean }
