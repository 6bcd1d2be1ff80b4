openapi: 3.0.3
info:
  title: Halfrope cloud API
  version: 1.0.0
  description: |
    Cloud storage and share codes for recorded climbs.

    A package is a gzipped `.climb.json` document of at most 8 MiB, and at most 32 MiB
    uncompressed. It is sent as `application/gzip`, without `Content-Encoding`, and is returned
    byte for byte. The document must be UTF-8 JSON with:

    - `formatVersion`: 1
    - `climb.id`: a UUID
    - `climb.name`: a string of at most 200 characters
    - `climb.createdAt`: an RFC 3339 date-time in the years 1000 to 9999
    - `climb.revision`: an integer from 0 to 2147483647
security:
  - accountKey: []
paths:
  /account:
    put:
      operationId: registerAccount
      summary: Register the bearer key
      description: Idempotent. Only a new key counts toward the registration rate limit.
      responses:
        "204":
          description: The key is registered.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /climbs:
    get:
      operationId: listClimbs
      summary: List the account's climbs
      responses:
        "200":
          description: Every climb of the account, by descending `createdAt`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ClimbList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /climbs/{cloudId}:
    parameters:
      - name: cloudId
        in: path
        required: true
        description: The package's `climb.id`. Scoped by account, so another key's climb is absent.
        schema: { type: string, format: uuid }
    put:
      operationId: putClimb
      summary: Create or replace a climb
      description: |
        Without `If-Match` the request only creates. With it, the request only replaces the
        version that has that ETag. A package whose JSON is identical to the stored one succeeds
        whatever its precondition, so a retry is safe.
      parameters:
        - $ref: "#/components/parameters/IfMatch"
      requestBody: { $ref: "#/components/requestBodies/Package" }
      responses:
        "200":
          description: The package is durably stored.
          headers:
            ETag: { $ref: "#/components/headers/ETag" }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SavedClimb" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "409": { $ref: "#/components/responses/QuotaExceeded" }
        "412": { $ref: "#/components/responses/PreconditionFailed" }
        "413": { $ref: "#/components/responses/PackageTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "422": { $ref: "#/components/responses/InvalidPackage" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
        "507": { $ref: "#/components/responses/InsufficientStorage" }
    get:
      operationId: getClimb
      summary: Download a climb
      responses:
        "200":
          description: The package as it was uploaded.
          headers:
            ETag: { $ref: "#/components/headers/ETag" }
          content:
            application/gzip:
              schema: { type: string, format: binary }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/NotFound" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      operationId: deleteClimb
      summary: Delete a climb and revoke its shares
      description: |
        Revokes every share of the account whose package has this `climb.id`, also if the climb
        itself was never saved. Without `If-Match` the request deletes any version.
      parameters:
        - $ref: "#/components/parameters/IfMatch"
      responses:
        "204":
          description: The climb is deleted or was absent.
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "412": { $ref: "#/components/responses/PreconditionFailed" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /shares:
    post:
      operationId: createShare
      summary: Create a share code
      description: Stores the package as a snapshot for 30 days. The climb need not be saved.
      requestBody: { $ref: "#/components/requestBodies/Package" }
      responses:
        "201":
          description: The share is durably stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Share" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "409": { $ref: "#/components/responses/QuotaExceeded" }
        "413": { $ref: "#/components/responses/PackageTooLarge" }
        "415": { $ref: "#/components/responses/UnsupportedMediaType" }
        "422": { $ref: "#/components/responses/InvalidPackage" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
        "507": { $ref: "#/components/responses/InsufficientStorage" }
    delete:
      operationId: deleteAllShares
      summary: Revoke all of the account's shares
      description: Lets a phone revoke the codes that another phone created and only it knows.
      responses:
        "204":
          description: The account has no share left.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /shares/{code}:
    parameters:
      - name: code
        in: path
        required: true
        description: The code exactly as issued. Any other spelling is an unknown code.
        schema: { $ref: "#/components/schemas/ShareCode" }
    get:
      operationId: getShare
      summary: Download a shared climb
      security: []
      responses:
        "200":
          description: The package as it was uploaded.
          content:
            application/gzip:
              schema: { type: string, format: binary }
        "404": { $ref: "#/components/responses/NotFound" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      operationId: deleteShare
      summary: Revoke one of the account's shares
      responses:
        "204":
          description: The share is revoked.
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/NotFound" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "500": { $ref: "#/components/responses/InternalError" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /healthz:
    get:
      operationId: getHealth
      summary: Check the database and the package directory
      security: []
      responses:
        "200":
          description: The instance can serve requests.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "503": { $ref: "#/components/responses/Unavailable" }
components:
  securitySchemes:
    accountKey:
      type: http
      scheme: bearer
      description: A random 128-bit key as 32 lowercase hexadecimal characters.
  parameters:
    IfMatch:
      name: If-Match
      in: header
      description: One ETag, quotes included. A list, `*` or a weak ETag is an invalid request.
      schema: { $ref: "#/components/schemas/ETag" }
  headers:
    ETag:
      required: true
      schema: { $ref: "#/components/schemas/ETag" }
  requestBodies:
    Package:
      required: true
      content:
        application/gzip:
          schema: { type: string, format: binary }
  schemas:
    ETag:
      type: string
      description: The hexadecimal SHA-256 of the uncompressed JSON, in double quotes.
      pattern: '^"[0-9a-f]{64}"$'
    ShareCode:
      type: string
      description: 12 uppercase Crockford base32 characters.
      pattern: "^[0-9A-HJKMNP-TV-Z]{12}$"
    ClimbSummary:
      type: object
      additionalProperties: false
      required: [cloudId, name, createdAt, revision, sizeBytes, etag]
      properties:
        cloudId: { type: string, format: uuid }
        name: { type: string }
        createdAt:
          type: string
          format: date-time
          description: The package's `climb.createdAt` in UTC, truncated to milliseconds.
        revision: { type: integer, format: int32 }
        sizeBytes:
          type: integer
          format: int64
          description: The size of the gzipped package.
        etag: { $ref: "#/components/schemas/ETag" }
    ClimbList:
      type: object
      additionalProperties: false
      required: [climbs]
      properties:
        climbs:
          type: array
          items: { $ref: "#/components/schemas/ClimbSummary" }
    SavedClimb:
      type: object
      additionalProperties: false
      required: [cloudId, revision]
      properties:
        cloudId: { type: string, format: uuid }
        revision:
          type: integer
          format: int32
          description: The package's `climb.revision`.
    Share:
      type: object
      additionalProperties: false
      required: [code, expiresAt]
      properties:
        code: { $ref: "#/components/schemas/ShareCode" }
        expiresAt: { type: string, format: date-time }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - not_found
        - method_not_allowed
        - quota_exceeded
        - precondition_failed
        - package_too_large
        - unsupported_media_type
        - invalid_package
        - unsupported_format_version
        - rate_limited
        - internal_error
        - unavailable
        - insufficient_storage
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          type: string
          description: An explanation for developers. Clients branch on `code`.
  responses:
    InvalidRequest:
      description: "`invalid_request`: a malformed `cloudId` or `If-Match`, or an incomplete body."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unauthorized:
      description: "`unauthorized`: the key is missing, malformed or not registered."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    NotFound:
      description: "`not_found`: the resource is absent, expired or owned by another account."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    QuotaExceeded:
      description: "`quota_exceeded`: the account is at its limit of climbs, live shares or bytes."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    PreconditionFailed:
      description: "`precondition_failed`: the stored version is not the one that `If-Match` expects."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    PackageTooLarge:
      description: "`package_too_large`: over 8 MiB gzipped or 32 MiB uncompressed."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    UnsupportedMediaType:
      description: "`unsupported_media_type`: `Content-Type` is not `application/gzip`."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InvalidPackage:
      description: "`invalid_package`, or `unsupported_format_version` for a newer `formatVersion`."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    RateLimited:
      description: "`rate_limited`: too many requests from this IP address."
      headers:
        Retry-After:
          required: true
          description: Seconds until the limit resets.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InternalError:
      description: "`internal_error`: an unexpected failure."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unavailable:
      description: "`unavailable`: a temporary failure. A write may or may not have been applied."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InsufficientStorage:
      description: "`insufficient_storage`: the server is low on disk space."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
