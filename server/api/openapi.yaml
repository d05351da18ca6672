openapi: 3.0.3
info:
  title: Holdfast API
  version: 1.2.0
  description: >-
    Record ids are lower-case UUIDs made by the client. A field named `...On` is a calendar date in the time zone of the
    company, except `doneOn`, which is an instant like every `...At`. An update payload holds only the changed fields, and
    null clears one. docs/api.md describes the sync protocol.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the server is ready
      security: []
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-code:
    post:
      operationId: requestCode
      summary: 'Email a six-digit code, to known and unknown addresses alike'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestCodeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifyCodeRequest' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extend the session
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/RefreshedSession' } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Read the profile and active memberships
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Change profile fields. Null clears one
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProfileRequest' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Delete the account. Signed records stay
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /companies:
    post:
      operationId: createCompany
      summary: Create a company with the caller as admin. Safe to repeat
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateCompanyRequest' } } }
      responses:
        '201': { description: Created, content: { application/json: { schema: { $ref: '#/components/schemas/CompanyMembership' } } } }
        default: { $ref: '#/components/responses/Error' }
  /memberships:
    get:
      operationId: listMemberships
      summary: 'List members and open invites (admin)'
      parameters:
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/MembershipList' } } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMembership
      summary: 'Create an invite (admin)'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateMembershipRequest' } } }
      responses:
        '201': { description: Created, content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } } }
        default: { $ref: '#/components/responses/Error' }
  /memberships/join:
    post:
      operationId: joinCompany
      summary: Accept an invite. Safe to repeat
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JoinCompanyRequest' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/CompanyMembership' } } } }
        default: { $ref: '#/components/responses/Error' }
  /memberships/{id}:
    patch:
      operationId: updateMembership
      summary: 'Change role and branch (admin)'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateMembershipRequest' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMembership
      summary: 'Remove a member or revoke an invite (admin)'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of records changed since a cursor
      parameters:
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: since, in: query, schema: { type: string } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/PullResponse' } } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/push:
    post:
      operationId: pushMutations
      summary: 'Apply mutations in order, stopping at the first refusal'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/PushResponse' } } } }
        default: { $ref: '#/components/responses/PushError' }
  /files:
    post:
      operationId: uploadFile
      summary: 'Store a JPEG, PNG or PDF of at most 20 MB. Safe to repeat'
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { type: object, required: [companyId, id, file], properties: { companyId: { type: string, format: uuid }, id: { type: string, format: uuid }, file: { type: string, format: binary } } } } }
      responses:
        '201': { description: Created, content: { application/json: { schema: { $ref: '#/components/schemas/UploadedFile' } } } }
        default: { $ref: '#/components/responses/Error' }
  /files/{fileRef}:
    get:
      operationId: downloadFile
      summary: Read a file
      parameters:
        - { name: fileRef, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { image/jpeg: { schema: { type: string, format: binary } }, image/png: { schema: { type: string, format: binary } }, application/pdf: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: listEvents
      summary: 'Read history, newest first, 50 events a page'
      parameters:
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: targetId, in: query, schema: { type: string, format: uuid } }
        - { name: workerId, in: query, description: Events on the worker and on what the worker received or gave back, schema: { type: string, format: uuid } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/EventKind' } }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { name: fromOn, in: query, description: 'Inclusive, in the time zone of the company', schema: { type: string, format: date } }
        - { name: toOn, in: query, description: Inclusive, schema: { type: string, format: date } }
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /tags/{tagUid}:
    get:
      operationId: findTag
      summary: 'Resolve a tag. 404 when unknown, 403 outside the branch'
      parameters:
        - { name: tagUid, in: path, required: true, schema: { type: string, pattern: '^[0-9A-F]{8,32}$' } }
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/TagTarget' } } } }
        default: { $ref: '#/components/responses/Error' }
  /inspections/{id}:
    get:
      operationId: getInspection
      summary: Read an inspection and its children
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/InspectionDetail' } } } }
        default: { $ref: '#/components/responses/Error' }
  /inspection-batches/{id}:
    get:
      operationId: getInspectionBatch
      summary: Read a batch and its inspections
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/InspectionBatchDetail' } } } }
        default: { $ref: '#/components/responses/Error' }
  /workwear-stocks/{id}/movements:
    get:
      operationId: listStockMovements
      summary: 'Read stock movements, newest first, 50 a page'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/StockMovementPage' } } } }
        default: { $ref: '#/components/responses/Error' }
  /imports:
    post:
      operationId: createImport
      summary: 'Upload a CSV or XLSX file of at most 20 MB and 50,000 rows, and preview it. No record changes'
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { type: object, required: [companyId, kind, file], properties: { companyId: { type: string, format: uuid }, kind: { $ref: '#/components/schemas/ImportKind' }, file: { type: string, format: binary }, options: { type: string, description: ImportOptions as JSON } } } } }
      responses:
        '201': { description: Created, content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } } }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}:
    get:
      operationId: getImport
      summary: Read the progress of an import. Only its uploader may
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: previewImport
      summary: 'Replace the options, reset the progress, and preview the stored file again'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ImportOptions' } } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } } }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/commit:
    post:
      operationId: commitImport
      summary: 'Create the valid rows, in chunks. Repeat it to resume'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } } } }
        default: { $ref: '#/components/responses/Error' }
  /imports/{id}/failed-rows:
    get:
      operationId: downloadFailedRows
      summary: 'The rows that cannot be or were not imported, each with its line and cause'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }
  /import-template:
    get:
      operationId: downloadImportTemplate
      summary: An empty workbook with the usual columns
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/ImportKind' } }
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200': { description: OK, content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/tables/{kind}:
    get:
      operationId: exportTable
      summary: Download one kind of record as a spreadsheet. An inspector may not export workwear
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ExportKind' } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
        - { name: unitId, in: query, description: 'With its sub-units. By default, all that the caller may read', schema: { type: string, format: uuid } }
        - { name: fromOn, in: query, description: 'Inclusive. The register is always that of today', schema: { type: string, format: date } }
        - { name: toOn, in: query, description: Inclusive, schema: { type: string, format: date } }
      responses:
        '200': { description: OK, content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }, text/csv: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/audit-pack:
    get:
      operationId: exportAuditPack
      summary: 'Download the register, a summary, an index and the signed documents. A failure midway breaks the connection'
      parameters:
        - { name: companyId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: language, in: query, required: true, schema: { $ref: '#/components/schemas/Language' } }
        - { name: unitId, in: query, description: 'With its sub-units. By default, all that the caller may read', schema: { type: string, format: uuid } }
        - { name: fromOn, in: query, description: 'Inclusive. The register is always that of today', schema: { type: string, format: date } }
        - { name: toOn, in: query, description: Inclusive, schema: { type: string, format: date } }
      responses:
        '200': { description: OK, content: { application/zip: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: Failure
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    PushError:
      description: 409 for a stale base version, 403 for role or branch, 422 for any other refusal. Earlier mutations stay applied.
      content: { application/json: { schema: { $ref: '#/components/schemas/PushErrorResponse' } } }
  schemas:
    ErrorCode:
      description: Stable reason of a failure. The app translates it.
      type: string
      enum:
        - malformedRequest
        - validationFailed
        - unauthorized
        - forbidden
        - membershipInactive
        - requestTimeout
        - notFound
        - methodNotAllowed
        - payloadTooLarge
        - unsupportedMediaType
        - rateLimited
        - internal
        - storageFull
        - mailUnavailable
        - invalidCode
        - invalidInviteCode
        - alreadyMember
        - lastAdmin
        - fileTooLarge
        - unsupportedFileType
        - invalidCursor
        - unknownMutationType
        - versionConflict
        - recordNotFound
        - duplicateId
        - duplicateSerial
        - duplicateStock
        - duplicateChecklist
        - tagInUse
        - unitNotEmpty
        - unitCycle
        - unitReadOnly
        - hasInspections
        - workerHasRecords
        - workerInactive
        - retired
        - outOfService
        - overdue
        - expired
        - washLimitExceeded
        - alreadyAssigned
        - holderMismatch
        - itemInKit
        - itemInSystem
        - kitEmpty
        - verdictMismatch
        - clearanceNoteRequired
        - alreadyVoid
        - childInspection
        - insufficientStock
        - quantityExceedsIssue
        - stockInUse
        - tooManyRows
        - spreadsheetTooLarge
        - emptySpreadsheet
        - protectedSpreadsheet
        - unreadableSpreadsheet
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - tooShort
        - tooLong
        - outOfRange
        - duplicate
        - unknownField
        - futureDate
        - beforeManufacture
        - notAfterManufacture
        - reversedRange
    Role:
      type: string
      enum: [admin, manager, inspector]
    MembershipStatus:
      type: string
      enum: [invited, active, removed]
    Language:
      type: string
      enum: [en, it]
    UnitKind:
      type: string
      enum: [site, department, area]
    ItemType:
      type: string
      enum: [ppe, fallSystem, lifeline, workwear]
    FallSystemKind:
      type: string
      enum: [anchorPoint, horizontalLifeline, verticalLifeline, rigidRail]
    TargetType:
      description: A record that can be tagged and inspected.
      type: string
      enum: [item, fallSystem, kit]
    Outcome:
      type: string
      enum: [pass, fail, na]
    Verdict:
      type: string
      enum: [fit, unfit]
    DefectKind:
      type: string
      enum: [failedInspection, fallArrest, damage, recall, missing, importedUnfit, componentRemoved]
    QuarantineReason:
      type: string
      enum: [fallArrest, damage, recall, missing]
    RetireReason:
      type: string
      enum: [endOfLife, damage, fallArrest, recall, missing, other]
    ServiceReason:
      type: string
      enum: [wash, repair, manufacturerService]
    StockAdjustReason:
      type: string
      enum: [receive, correct]
    StockMovementKind:
      type: string
      enum: [receive, correct, issue, return]
    WorkwearIssueState:
      type: string
      enum: [issued, returned, dismissed]
    HandoverLineType:
      type: string
      enum: [item, kit, workwear]
    Collection:
      type: string
      enum:
        - companies
        - units
        - workers
        - items
        - fallSystems
        - kits
        - checklists
        - workwearStocks
        - workwearIssues
        - handovers
        - recalls
        - inspectionBatches
    EventKind:
      type: string
      enum:
        - created
        - edited
        - tagged
        - assigned
        - returned
        - inspected
        - retired
        - movedKit
        - deleted
        - quarantined
        - serviced
        - voided
        - issued
        - dismissed
    EventTargetType:
      type: string
      enum:
        - company
        - membership
        - unit
        - worker
        - item
        - fallSystem
        - kit
        - checklist
        - workwearStock
        - workwearIssue
        - handover
        - recall
        - inspectionBatch
    FieldErrors:
      description: 'Error by field path, such as `serial` or `results[0].outcome`.'
      type: object
      additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for logs }
        fields: { $ref: '#/components/schemas/FieldErrors' }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    User:
      description: 'A null `language` follows the phone.'
      type: object
      required: [id, email, name, firm, qualification, qualificationExpiresOn, language, reminderDays, weeklyDigest]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        name: { type: string, minLength: 1, maxLength: 120, nullable: true }
        firm: { type: string, maxLength: 120, nullable: true }
        qualification: { type: string, maxLength: 200, nullable: true }
        qualificationExpiresOn: { type: string, format: date, nullable: true }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], nullable: true }
        reminderDays: { type: integer, minimum: 1, maximum: 365 }
        weeklyDigest: { type: boolean }
    UpdateProfileRequest:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 120, nullable: true, x-go-type: 'nullable.Nullable[string]', x-go-type-import: { path: github.com/oapi-codegen/nullable }, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        firm: { type: string, maxLength: 120, nullable: true, x-go-type: 'nullable.Nullable[string]', x-go-type-import: { path: github.com/oapi-codegen/nullable }, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        qualification: { type: string, maxLength: 200, nullable: true, x-go-type: 'nullable.Nullable[string]', x-go-type-import: { path: github.com/oapi-codegen/nullable }, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        qualificationExpiresOn: { type: string, format: date, nullable: true, x-go-type: 'nullable.Nullable[string]', x-go-type-import: { path: github.com/oapi-codegen/nullable }, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], nullable: true, x-go-type: 'nullable.Nullable[string]', x-go-type-import: { path: github.com/oapi-codegen/nullable }, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=en it' } }
        reminderDays: { type: integer, minimum: 1, maximum: 365, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=365' } }
        weeklyDigest: { type: boolean }
    Membership:
      type: object
      required: [id, companyId, userId, role, unitId, status, name, email, inviteCode, inviteExpiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        unitId: { type: string, format: uuid, nullable: true, description: The branch of a manager }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        name: { type: string, nullable: true }
        email: { type: string, nullable: true }
        inviteCode: { type: string, nullable: true, description: Set while the status is invited }
        inviteExpiresAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        isEmailSent: { type: boolean, description: Only in the answer to an invite with an email }
    CompanyMembership:
      type: object
      required: [company, membership]
      properties:
        company: { $ref: '#/components/schemas/Company' }
        membership: { $ref: '#/components/schemas/Membership' }
    Me:
      type: object
      required: [user, memberships]
      properties:
        user: { $ref: '#/components/schemas/User' }
        memberships: { type: array, items: { $ref: '#/components/schemas/CompanyMembership' }, description: Active memberships only }
    MembershipList:
      type: object
      required: [memberships]
      properties:
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    RequestCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'email,max=254' } }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=en it' } }
    VerifyCodeRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'email,max=254' } }
        code: { type: string, pattern: '^[0-9]{6}$', x-oapi-codegen-extra-tags: { validate: 'len=6,number' } }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RefreshedSession:
      type: object
      required: [token]
      properties:
        token: { type: string }
    CreateCompanyRequest:
      type: object
      additionalProperties: false
      required: [id, name, country, timeZone]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        country: { type: string, pattern: '^[A-Z]{2}$', x-oapi-codegen-extra-tags: { validate: iso3166_1_alpha2 } }
        timeZone: { type: string, maxLength: 64, x-oapi-codegen-extra-tags: { validate: timezone } }
    CreateMembershipRequest:
      type: object
      additionalProperties: false
      required: [companyId, role]
      properties:
        companyId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        role: { allOf: [{ $ref: '#/components/schemas/Role' }], x-oapi-codegen-extra-tags: { validate: 'oneof=admin manager inspector' } }
        unitId: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        email: { type: string, maxLength: 254, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,email,max=254' } }
    UpdateMembershipRequest:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { allOf: [{ $ref: '#/components/schemas/Role' }], x-oapi-codegen-extra-tags: { validate: 'oneof=admin manager inspector' } }
        unitId: { type: string, format: uuid, nullable: true, description: Required for a manager, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
    JoinCompanyRequest:
      type: object
      additionalProperties: false
      required: [inviteCode]
      properties:
        inviteCode: { type: string, minLength: 1, maxLength: 64, x-oapi-codegen-extra-tags: { validate: 'notblank,max=64' } }
    UploadedFile:
      type: object
      required: [fileRef]
      properties:
        fileRef: { type: string, format: uuid }
    Document:
      type: object
      additionalProperties: false
      required: [name, fileRef]
      properties:
        name: { type: string, minLength: 1, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' } }
        fileRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
    Defect:
      description: Keeps its record out of service until a fit inspection lists its id.
      type: object
      additionalProperties: false
      required: [id, kind, at, note]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        kind: { allOf: [{ $ref: '#/components/schemas/DefectKind' }], x-oapi-codegen-extra-tags: { validate: 'oneof=failedInspection fallArrest damage recall missing importedUnfit componentRemoved' } }
        at: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    QualificationIssue:
      type: string
      enum: [missing, lapsed]

    InspectionSummary:
      type: object
      required: [id, parentInspectionId, doneOn, verdict, inspectorUserId, inspectorName, reportRef, isVoid]
      properties:
        id: { type: string, format: uuid }
        parentInspectionId: { type: string, format: uuid, nullable: true }
        doneOn: { type: string, format: date-time }
        verdict: { $ref: '#/components/schemas/Verdict' }
        inspectorUserId: { type: string, format: uuid }
        inspectorName: { type: string }
        reportRef: { type: string, format: uuid }
        isVoid: { type: boolean }
        qualificationIssue: { allOf: [{ $ref: '#/components/schemas/QualificationIssue' }], description: 'Only in a lastInspection, and absent when the inspector had a valid qualification on the day' }
    ChecklistPoint:
      type: object
      additionalProperties: false
      required: [key, text]
      properties:
        key: { type: string, minLength: 1, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'notblank,max=100' } }
        text: { type: string, minLength: 1, maxLength: 500, nullable: true, description: Null for an unedited default point, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=500' } }
    LocalizedText:
      type: object
      additionalProperties: false
      required: [en, it]
      properties:
        en: { type: string, minLength: 1, maxLength: 1000, x-oapi-codegen-extra-tags: { validate: 'notblank,max=1000' } }
        it: { type: string, minLength: 1, maxLength: 1000, x-oapi-codegen-extra-tags: { validate: 'notblank,max=1000' } }

    RuleForce:
      type: string
      enum: [law, standard, guidance]

    InspectionRule:
      type: object
      additionalProperties: false
      required: [source, edition, force, categories, maxIntervalMonths, defaultIntervalMonths, inspector, note]
      properties:
        source: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        edition: { type: string, maxLength: 40, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=40' } }
        force: { allOf: [{ $ref: '#/components/schemas/RuleForce' }], x-oapi-codegen-extra-tags: { validate: 'oneof=law standard guidance' } }
        categories: { type: array, items: { type: string }, minItems: 1, x-oapi-codegen-extra-tags: { validate: 'min=1,unique' } }
        maxIntervalMonths: { type: integer, minimum: 1, maximum: 60, nullable: true, description: Null when the rule sets no figure for the whole category, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' } }
        defaultIntervalMonths: { type: integer, minimum: 1, maximum: 60, nullable: true, description: Null means maxIntervalMonths, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' } }
        inspector: { allOf: [{ $ref: '#/components/schemas/LocalizedText' }], nullable: true, description: Who may inspect }
        note: { allOf: [{ $ref: '#/components/schemas/LocalizedText' }], nullable: true }

    RuleSet:
      description: One immutable version of the inspection rules of a jurisdiction. Its key is `<id>@<version>`.
      type: object
      additionalProperties: false
      required: [id, version, name, countries, reviewedOn, summary, rules, productStandards]
      properties:
        id: { type: string, minLength: 1, maxLength: 20, x-oapi-codegen-extra-tags: { validate: 'required,max=20,alphanum,lowercase' } }
        version: { type: integer, minimum: 1, maximum: 9999, x-oapi-codegen-extra-tags: { validate: 'min=1,max=9999' } }
        name: { $ref: '#/components/schemas/LocalizedText' }
        countries: { type: array, items: { type: string, pattern: '^[A-Z]{2}$' }, description: Empty only for the general set, x-oapi-codegen-extra-tags: { validate: 'required,unique,dive,iso3166_1_alpha2' } }
        reviewedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01-02' } }
        summary: { $ref: '#/components/schemas/LocalizedText' }
        rules: { type: array, items: { $ref: '#/components/schemas/InspectionRule' }, minItems: 1, maxItems: 50, x-oapi-codegen-extra-tags: { validate: 'min=1,max=50,dive' } }
        productStandards: { type: object, additionalProperties: { type: string }, description: By category, x-oapi-codegen-extra-tags: { validate: 'required,dive,notblank,max=120' } }

    Company:
      type: object
      required: [id, version, name, country, timeZone, address, createdAt, ruleSetKey, ruleSets]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string, minLength: 1, maxLength: 120 }
        country: { type: string, pattern: '^[A-Z]{2}$' }
        timeZone: { type: string, maxLength: 64 }
        address: { type: string, maxLength: 500, nullable: true }
        createdAt: { type: string, format: date-time }
        ruleSetKey: { type: string, description: The key of the applied rule set }
        ruleSets: { type: array, items: { $ref: '#/components/schemas/RuleSet' }, minItems: 1, maxItems: 2, description: 'The applied rule set, then the latest for the country if that is another' }
    Unit:
      type: object
      required: [id, companyId, version, parentId, name, kind]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { $ref: '#/components/schemas/UnitKind' }
    Worker:
      type: object
      required: [id, companyId, version, unitId, fullName, employeeCode, active]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        unitId: { type: string, format: uuid }
        fullName: { type: string, minLength: 1, maxLength: 120 }
        employeeCode: { type: string, maxLength: 60, nullable: true }
        active: { type: boolean }
    Item:
      description: 'Status is not sent: it is a function of these facts and the date.'
      type: object
      required: [id, companyId, version, unitId, type, category, manufacturer, model, serial, batchNumber, manufacturedOn, purchasedOn, firstUseOn, priorInspectedOn, intervalMonths, serviceLifeYears, expiresOn, washLimit, notes, photoRef, documents, createdOn, washCount, holderWorkerId, kitId, systemId, tagUid, lastInspection, inspectionCount, lastInspectedOn, nextDueOn, retiredOn, openDefects]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        unitId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ItemType' }
        category: { type: string, minLength: 1, maxLength: 60 }
        manufacturer: { type: string, minLength: 1, maxLength: 120 }
        model: { type: string, minLength: 1, maxLength: 120 }
        serial: { type: string, minLength: 1, maxLength: 100 }
        batchNumber: { type: string, maxLength: 100, nullable: true }
        manufacturedOn: { type: string, format: date }
        purchasedOn: { type: string, format: date, nullable: true }
        firstUseOn: { type: string, format: date, nullable: true }
        priorInspectedOn: { type: string, format: date, nullable: true, description: Last inspection on paper }
        intervalMonths: { type: integer, minimum: 1, maximum: 60 }
        serviceLifeYears: { type: integer, minimum: 1, maximum: 50, nullable: true, description: Suggests expiresOn and has no other effect }
        expiresOn: { type: string, format: date, nullable: true }
        washLimit: { type: integer, minimum: 1, maximum: 1000, nullable: true }
        notes: { type: string, maxLength: 2000, nullable: true }
        manufacturerContact: { type: string, maxLength: 300, nullable: true, description: Absent from a record that an earlier server sent }
        photoRef: { type: string, format: uuid, nullable: true }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20 }
        createdOn: { type: string, format: date }
        washCount: { type: integer }
        holderWorkerId: { type: string, format: uuid, nullable: true }
        kitId: { type: string, format: uuid, nullable: true }
        systemId: { type: string, format: uuid, nullable: true }
        tagUid: { type: string, pattern: '^[0-9A-F]{8,32}$', nullable: true }
        lastInspection: { allOf: [{ $ref: '#/components/schemas/InspectionSummary' }], nullable: true, description: Latest that is not void }
        inspectionCount: { type: integer, description: Void ones included }
        lastInspectedOn: { type: string, format: date, nullable: true, description: Without priorInspectedOn }
        nextDueOn: { type: string, format: date }
        retiredOn: { type: string, format: date, nullable: true }
        openDefects: { type: array, items: { $ref: '#/components/schemas/Defect' } }
    FallSystem:
      type: object
      required: [id, companyId, version, unitId, name, kind, installedOn, priorInspectedOn, intervalMonths, locationNote, photoRef, documents, tagUid, lastInspection, inspectionCount, lastInspectedOn, nextDueOn, retiredOn, openDefects]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        unitId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { $ref: '#/components/schemas/FallSystemKind' }
        installedOn: { type: string, format: date }
        priorInspectedOn: { type: string, format: date, nullable: true }
        intervalMonths: { type: integer, minimum: 1, maximum: 60 }
        locationNote: { type: string, maxLength: 2000, nullable: true }
        photoRef: { type: string, format: uuid, nullable: true }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20 }
        tagUid: { type: string, pattern: '^[0-9A-F]{8,32}$', nullable: true }
        lastInspection: { allOf: [{ $ref: '#/components/schemas/InspectionSummary' }], nullable: true, description: Latest that is not void }
        inspectionCount: { type: integer, description: Void ones included }
        lastInspectedOn: { type: string, format: date, nullable: true, description: Without priorInspectedOn }
        nextDueOn: { type: string, format: date }
        retiredOn: { type: string, format: date, nullable: true }
        openDefects: { type: array, items: { $ref: '#/components/schemas/Defect' } }
    Kit:
      type: object
      required: [id, companyId, version, unitId, name, code, photoRef, holderWorkerId, memberIds, tagUid, lastInspection, inspectionCount]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        unitId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
        code: { type: string, maxLength: 60, nullable: true }
        photoRef: { type: string, format: uuid, nullable: true }
        holderWorkerId: { type: string, format: uuid, nullable: true }
        memberIds: { type: array, items: { type: string, format: uuid }, description: Derived from Item.kitId and sorted }
        tagUid: { type: string, pattern: '^[0-9A-F]{8,32}$', nullable: true }
        lastInspection: { allOf: [{ $ref: '#/components/schemas/InspectionSummary' }], nullable: true, description: Latest that is not void }
        inspectionCount: { type: integer, description: Void ones included }
    Checklist:
      description: Replaces the default points of one category.
      type: object
      required: [id, companyId, version, category, points]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        category: { type: string, minLength: 1, maxLength: 60 }
        points: { type: array, items: { $ref: '#/components/schemas/ChecklistPoint' }, minItems: 1, maxItems: 100 }
    WorkwearStock:
      type: object
      required: [id, companyId, version, garmentType, size, lowStockLevel, quantity]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version: { type: integer }
        garmentType: { type: string, minLength: 1, maxLength: 120 }
        size: { type: string, minLength: 1, maxLength: 30 }
        lowStockLevel: { type: integer, minimum: 0, maximum: 1000000, nullable: true, description: Stock is low at or below this quantity }
        quantity: { type: integer }
    WorkwearIssue:
      type: object
      required: [id, companyId, workerId, stockId, garmentType, size, quantity, returnedQuantity, dismissedQuantity, issuedOn, returnedOn, state, handoverId]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        stockId: { type: string, format: uuid }
        garmentType: { type: string }
        size: { type: string }
        quantity: { type: integer, description: As issued }
        returnedQuantity: { type: integer }
        dismissedQuantity: { type: integer }
        issuedOn: { type: string, format: date }
        returnedOn: { type: string, format: date, nullable: true, description: Set once nothing is outstanding }
        state: { $ref: '#/components/schemas/WorkwearIssueState' }
        handoverId: { type: string, format: uuid, nullable: true }
    HandoverWorkwear:
      type: object
      additionalProperties: false
      required: [issueId, stockId, quantity]
      properties:
        issueId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        stockId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        quantity: { type: integer, minimum: 1, maximum: 10000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' } }
    HandoverLine:
      type: object
      additionalProperties: false
      required: [type, name, category, serial, kitName, size, quantity, expiresOn]
      properties:
        type: { allOf: [{ $ref: '#/components/schemas/HandoverLineType' }], x-oapi-codegen-extra-tags: { validate: 'oneof=item kit workwear' } }
        name: { type: string, minLength: 1, maxLength: 300, x-oapi-codegen-extra-tags: { validate: 'notblank,max=300' } }
        category: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        serial: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' } }
        kitName: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        size: { type: string, maxLength: 30, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=30' } }
        quantity: { type: integer, minimum: 1, maximum: 10000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' } }
        expiresOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
    HandoverSnapshot:
      description: What the signed receipt printed.
      type: object
      additionalProperties: false
      required: [language, company, workerName, employeeCode, unitName, issuerName, statement, lines]
      properties:
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], x-oapi-codegen-extra-tags: { validate: 'oneof=en it' } }
        company: { $ref: '#/components/schemas/CompanySnapshot' }
        workerName: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        employeeCode: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        unitName: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        issuerName: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'max=254' } }
        statement: { type: string, minLength: 1, maxLength: 2000, description: The declaration that the worker signed., x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
        lines: { type: array, items: { $ref: '#/components/schemas/HandoverLine' }, minItems: 1, maxItems: 1000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000,dive' } }
    Handover:
      type: object
      required: [id, companyId, issuerUserId, signedAt, workerId, issuedOn, itemIds, kitIds, workwear, signatureRef, receiptRef, snapshot]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        issuerUserId: { type: string, format: uuid }
        signedAt: { type: string, format: date-time }
        workerId: { type: string, format: uuid }
        issuedOn: { type: string, format: date }
        itemIds: { type: array, items: { type: string, format: uuid }, maxItems: 200 }
        kitIds: { type: array, items: { type: string, format: uuid }, maxItems: 50 }
        workwear: { type: array, items: { $ref: '#/components/schemas/HandoverWorkwear' }, maxItems: 100 }
        signatureRef: { type: string, format: uuid }
        receiptRef: { type: string, format: uuid }
        snapshot: { $ref: '#/components/schemas/HandoverSnapshot' }
    Recall:
      type: object
      required: [id, companyId, createdAt, manufacturer, model, serialFrom, serialTo, manufacturedFrom, manufacturedTo, note, excludedItemIds]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        manufacturer: { type: string, minLength: 1, maxLength: 120 }
        model: { type: string, minLength: 1, maxLength: 120 }
        serialFrom: { type: string, minLength: 1, maxLength: 100, nullable: true }
        serialTo: { type: string, minLength: 1, maxLength: 100, nullable: true }
        manufacturedFrom: { type: string, format: date, nullable: true }
        manufacturedTo: { type: string, format: date, nullable: true }
        note: { type: string, maxLength: 2000, nullable: true }
        excludedItemIds: { type: array, items: { type: string, format: uuid }, description: Items that a manual check found not affected. It closes no defect. }
        confirmedItemIds: { type: array, items: { type: string, format: uuid }, description: Items that a manual check found affected. Absent from a record that an earlier server sent., x-go-type-skip-optional-pointer: true }
    InspectionBatch:
      type: object
      required: [id, companyId, unitId, inspectorUserId, inspectorName, doneOn, signatureRef, certificateRef, fitCount, unfitCount]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        unitId: { type: string, format: uuid, nullable: true, description: Lowest unit that contains every target }
        inspectorUserId: { type: string, format: uuid }
        inspectorName: { type: string }
        doneOn: { type: string, format: date-time }
        signatureRef: { type: string, format: uuid }
        certificateRef: { type: string, format: uuid }
        fitCount: { type: integer }
        unfitCount: { type: integer }
    InspectionResult:
      type: object
      additionalProperties: false
      required: [key, text, outcome]
      properties:
        key: { type: string, minLength: 1, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'notblank,max=100' } }
        text: { type: string, maxLength: 500, description: As shown to the inspector, x-oapi-codegen-extra-tags: { validate: 'max=500' } }
        outcome: { allOf: [{ $ref: '#/components/schemas/Outcome' }], x-oapi-codegen-extra-tags: { validate: 'oneof=pass fail na' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photos: { type: array, items: { type: string, format: uuid }, maxItems: 10, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=10,unique,dive,uuid' } }
    CompanySnapshot:
      type: object
      additionalProperties: false
      required: [name, address, timeZone]
      properties:
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        address: { type: string, maxLength: 500, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' } }
        timeZone: { type: string, maxLength: 64, x-oapi-codegen-extra-tags: { validate: timezone } }
    InspectorSnapshot:
      type: object
      additionalProperties: false
      required: [name, firm, qualification, qualificationExpiresOn]
      properties:
        name: { type: string, maxLength: 254, x-oapi-codegen-extra-tags: { validate: 'max=254' } }
        firm: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        qualification: { type: string, maxLength: 200, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' } }
        qualificationExpiresOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
    TargetSnapshot:
      type: object
      additionalProperties: false
      required: [name, category, manufacturer, model, serial, batchNumber, tagUid, manufacturedOn, purchasedOn, firstUseOn, installedOn, expiresOn, intervalMonths, locationNote, unitName, holderName]
      properties:
        name: { type: string, maxLength: 300, description: 'Manufacturer and model of an item, name of a kit or system', x-oapi-codegen-extra-tags: { validate: 'max=300' } }
        category: { type: string, maxLength: 60, nullable: true, description: 'Category of an item, kind of a system', x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        manufacturer: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        model: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        serial: { type: string, maxLength: 100, nullable: true, description: 'Serial of an item, code of a kit', x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' } }
        batchNumber: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' } }
        tagUid: { type: string, maxLength: 32, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=32' } }
        manufacturedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        purchasedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        firstUseOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        installedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        expiresOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        intervalMonths: { type: integer, minimum: 1, maximum: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' } }
        locationNote: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        unitName: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
        holderName: { type: string, maxLength: 120, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=120' } }
    AbsentMemberSnapshot:
      type: object
      additionalProperties: false
      required: [id, name, serial]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        name: { type: string, maxLength: 300, x-oapi-codegen-extra-tags: { validate: 'max=300' } }
        serial: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'max=100' } }
    InspectionSnapshot:
      description: 'What the signed report printed, besides the results.'
      type: object
      additionalProperties: false
      required: [language, company, inspector, target, previousInspectedOn, nextDueOn, clearedDefects, absentMembers, ruleSetVersion]
      properties:
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], x-oapi-codegen-extra-tags: { validate: 'oneof=en it' } }
        company: { $ref: '#/components/schemas/CompanySnapshot' }
        inspector: { $ref: '#/components/schemas/InspectorSnapshot' }
        target: { $ref: '#/components/schemas/TargetSnapshot' }
        previousInspectedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        nextDueOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        clearedDefects: { type: array, items: { $ref: '#/components/schemas/Defect' }, maxItems: 100, x-oapi-codegen-extra-tags: { validate: 'max=100,dive' } }
        absentMembers: { type: array, items: { $ref: '#/components/schemas/AbsentMemberSnapshot' }, maxItems: 5000, x-oapi-codegen-extra-tags: { validate: 'max=5000,dive' } }
        ruleSetVersion: { type: string, maxLength: 1010, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=1010' } }
    Inspection:
      type: object
      required: [id, companyId, parentInspectionId, batchId, targetType, targetId, inspectorUserId, doneOn, receivedAt, results, verdict, note, clearedDefectIds, absentMemberIds, photos, signatureRef, reportRef, snapshot, void]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        parentInspectionId: { type: string, format: uuid, nullable: true }
        batchId: { type: string, format: uuid, nullable: true }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        inspectorUserId: { type: string, format: uuid }
        doneOn: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        results: { type: array, items: { $ref: '#/components/schemas/InspectionResult' } }
        verdict: { $ref: '#/components/schemas/Verdict' }
        note: { type: string, nullable: true }
        clearedDefectIds: { type: array, items: { type: string, format: uuid } }
        absentMemberIds: { type: array, items: { type: string, format: uuid } }
        photos: { type: array, items: { type: string, format: uuid } }
        signatureRef: { type: string, format: uuid }
        reportRef: { type: string, format: uuid }
        snapshot: { $ref: '#/components/schemas/InspectionSnapshot' }
        void: { allOf: [{ $ref: '#/components/schemas/InspectionVoid' }], nullable: true }
    InspectionVoid:
      type: object
      required: [reason, at, userId, actorName]
      properties:
        reason: { type: string }
        at: { type: string, format: date-time }
        userId: { type: string, format: uuid }
        actorName: { type: string }
    InspectionDetail:
      type: object
      required: [inspection, children]
      properties:
        inspection: { $ref: '#/components/schemas/Inspection' }
        children: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
    InspectionBatchDetail:
      type: object
      required: [batch, inspections]
      properties:
        batch: { $ref: '#/components/schemas/InspectionBatch' }
        inspections: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
    EventChange:
      description: 'Values are text. An id field holds the label of the record, `documents` the names, `points` the count.'
      type: object
      required: [field, oldValue, newValue]
      properties:
        field: { type: string }
        oldValue: { type: string, nullable: true }
        newValue: { type: string, nullable: true }
    Event:
      type: object
      required: [id, companyId, mutationId, targetType, targetId, targetLabel, kind, userId, actorName, at, receivedAt, detail, reason, changes, workerId, workerName, quantity, photoRef, inspection]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        mutationId: { type: string, format: uuid, nullable: true }
        targetType: { $ref: '#/components/schemas/EventTargetType' }
        targetId: { type: string, format: uuid }
        targetLabel: { type: string }
        kind: { $ref: '#/components/schemas/EventKind' }
        userId: { type: string, format: uuid }
        actorName: { type: string }
        at: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        detail: { type: string, nullable: true, description: The note of the user }
        reason: { type: string, nullable: true, description: 'A QuarantineReason, RetireReason, ServiceReason, StockAdjustReason or DefectKind' }
        changes: { type: array, items: { $ref: '#/components/schemas/EventChange' } }
        workerId: { type: string, format: uuid, nullable: true }
        workerName: { type: string, nullable: true }
        quantity: { type: integer, nullable: true }
        photoRef: { type: string, format: uuid, nullable: true }
        inspection: { allOf: [{ $ref: '#/components/schemas/InspectionSummary' }], nullable: true, description: Set for inspected and voided }
    EventPage:
      type: object
      required: [events, nextCursor]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { type: string, nullable: true }
    StockMovement:
      type: object
      required: [id, stockId, kind, quantityDelta, quantityAfter, note, workerName, actorName, at]
      properties:
        id: { type: string, format: uuid }
        stockId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/StockMovementKind' }
        quantityDelta: { type: integer }
        quantityAfter: { type: integer }
        note: { type: string, nullable: true }
        workerName: { type: string, nullable: true, description: Null outside the branch of the caller }
        actorName: { type: string }
        at: { type: string, format: date-time }
    StockMovementPage:
      type: object
      required: [movements, nextCursor]
      properties:
        movements: { type: array, items: { $ref: '#/components/schemas/StockMovement' } }
        nextCursor: { type: string, nullable: true }
    TagTarget:
      type: object
      required: [targetType, targetId]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
    SyncRecords:
      type: object
      required: [companies, units, workers, items, fallSystems, kits, checklists, workwearStocks, workwearIssues, handovers, recalls, inspectionBatches]
      properties:
        companies: { type: array, items: { $ref: '#/components/schemas/Company' } }
        units: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        workers: { type: array, items: { $ref: '#/components/schemas/Worker' } }
        items: { type: array, items: { $ref: '#/components/schemas/Item' } }
        fallSystems: { type: array, items: { $ref: '#/components/schemas/FallSystem' } }
        kits: { type: array, items: { $ref: '#/components/schemas/Kit' } }
        checklists: { type: array, items: { $ref: '#/components/schemas/Checklist' } }
        workwearStocks: { type: array, items: { $ref: '#/components/schemas/WorkwearStock' } }
        workwearIssues: { type: array, items: { $ref: '#/components/schemas/WorkwearIssue' } }
        handovers: { type: array, items: { $ref: '#/components/schemas/Handover' } }
        recalls: { type: array, items: { $ref: '#/components/schemas/Recall' } }
        inspectionBatches: { type: array, items: { $ref: '#/components/schemas/InspectionBatch' } }
    Removal:
      type: object
      required: [collection, id]
      properties:
        collection: { $ref: '#/components/schemas/Collection' }
        id: { type: string, format: uuid }
    AncestorUnit:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    UnitManager:
      type: object
      required: [unitId, userId, name]
      properties:
        unitId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string }
    SyncScope:
      description: Sent whole with every page.
      type: object
      required: [role, unitId, ancestorUnits, unitManagers]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        unitId: { type: string, format: uuid, nullable: true }
        ancestorUnits: { type: array, items: { $ref: '#/components/schemas/AncestorUnit' }, description: 'Above the branch of a manager, root first' }
        unitManagers: { type: array, items: { $ref: '#/components/schemas/UnitManager' } }
    PullResponse:
      type: object
      required: [cursor, epoch, hasMore, isFullResync, scope, records, removals, appliedMutationIds]
      properties:
        cursor: { type: string }
        epoch: { type: string }
        hasMore: { type: boolean }
        isFullResync: { type: boolean }
        scope: { $ref: '#/components/schemas/SyncScope' }
        records: { $ref: '#/components/schemas/SyncRecords' }
        removals: { type: array, items: { $ref: '#/components/schemas/Removal' } }
        appliedMutationIds: { type: array, items: { type: string, format: uuid } }
    PushRequest:
      type: object
      additionalProperties: false
      required: [companyId, mutations]
      properties:
        companyId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        mutations: { type: array, items: { $ref: '#/components/schemas/Mutation' }, maxItems: 200, x-oapi-codegen-extra-tags: { validate: 'max=200,dive' } }
    PushResponse:
      type: object
      required: [appliedMutationIds]
      properties:
        appliedMutationIds: { type: array, items: { type: string, format: uuid } }
    VersionedRecord:
      x-go-type: any
      anyOf:
        - { $ref: '#/components/schemas/Company' }
        - { $ref: '#/components/schemas/Unit' }
        - { $ref: '#/components/schemas/Worker' }
        - { $ref: '#/components/schemas/Item' }
        - { $ref: '#/components/schemas/FallSystem' }
        - { $ref: '#/components/schemas/Kit' }
        - { $ref: '#/components/schemas/Checklist' }
        - { $ref: '#/components/schemas/WorkwearStock' }
    RelatedRecord:
      type: object
      required: [targetType, id, label]
      properties:
        targetType: { $ref: '#/components/schemas/EventTargetType' }
        id: { type: string, format: uuid }
        label: { type: string }
    UnitContents:
      type: object
      required: [unitCount, workerCount, itemCount, kitCount, fallSystemCount, managerCount]
      properties:
        unitCount: { type: integer }
        workerCount: { type: integer }
        itemCount: { type: integer }
        kitCount: { type: integer }
        fallSystemCount: { type: integer }
        managerCount: { type: integer }
    PushErrorDetail:
      type: object
      required: [code, message]
      properties:
        mutationId: { type: string, description: Absent when the whole request is refused }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields: { $ref: '#/components/schemas/FieldErrors' }
        serverRecord: { $ref: '#/components/schemas/VersionedRecord' }
        relatedRecord: { allOf: [{ $ref: '#/components/schemas/RelatedRecord' }], description: 'The duplicate, the owner of the tag, or the member or stock that caused the refusal. Absent outside the branch' }
        unitContents: { $ref: '#/components/schemas/UnitContents' }
        availableQuantity: { type: integer }
    PushErrorResponse:
      type: object
      required: [error]
      properties:
        appliedMutationIds: { type: array, items: { type: string, format: uuid }, x-go-type-skip-optional-pointer: true }
        error: { $ref: '#/components/schemas/PushErrorDetail' }
    EmptyPayload:
      type: object
      x-go-type: struct{}
      additionalProperties: false
    CompanyUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        country: { type: string, pattern: '^[A-Z]{2}$', x-oapi-codegen-extra-tags: { validate: 'omitnil,iso3166_1_alpha2' } }
        timeZone: { type: string, maxLength: 64, x-oapi-codegen-extra-tags: { validate: 'omitnil,timezone' } }
        address: { type: string, maxLength: 500, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' } }
        ruleSetKey: { type: string, maxLength: 25, description: Applies a newer rule set of the country, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=25' } }
    UnitCreatePayload:
      type: object
      additionalProperties: false
      required: [name, kind]
      properties:
        parentId: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        kind: { allOf: [{ $ref: '#/components/schemas/UnitKind' }], x-oapi-codegen-extra-tags: { validate: 'oneof=site department area' } }
    UnitUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        parentId: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        kind: { allOf: [{ $ref: '#/components/schemas/UnitKind' }], x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=site department area' } }
    WorkerCreatePayload:
      type: object
      additionalProperties: false
      required: [unitId, fullName]
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        fullName: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        employeeCode: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        active: { type: boolean }
    WorkerUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        fullName: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        employeeCode: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        active: { type: boolean }
    ItemCreatePayload:
      type: object
      additionalProperties: false
      required: [unitId, type, category, manufacturer, model, serial, manufacturedOn, intervalMonths]
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        type: { allOf: [{ $ref: '#/components/schemas/ItemType' }], x-oapi-codegen-extra-tags: { validate: 'oneof=ppe fallSystem lifeline workwear' } }
        category: { type: string, minLength: 1, maxLength: 60, x-oapi-codegen-extra-tags: { validate: 'notblank,max=60' } }
        manufacturer: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        model: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        serial: { type: string, minLength: 1, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'notblank,max=100' } }
        batchNumber: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' } }
        manufacturedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01-02' } }
        purchasedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        firstUseOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        priorInspectedOn: { type: string, format: date, nullable: true, description: Last inspection on paper, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        intervalMonths: { type: integer, minimum: 1, maximum: 60, x-oapi-codegen-extra-tags: { validate: 'min=1,max=60' } }
        serviceLifeYears: { type: integer, minimum: 1, maximum: 50, nullable: true, description: Suggests expiresOn and has no other effect, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=50' } }
        expiresOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        washLimit: { type: integer, minimum: 1, maximum: 1000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=1000' } }
        notes: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        manufacturerContact: { type: string, maxLength: 300, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=20,dive', gorm: 'serializer:json' } }
    ItemUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        type: { allOf: [{ $ref: '#/components/schemas/ItemType' }], x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=ppe fallSystem lifeline workwear' } }
        category: { type: string, minLength: 1, maxLength: 60, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=60' } }
        manufacturer: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        model: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        serial: { type: string, minLength: 1, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        batchNumber: { type: string, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' } }
        manufacturedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        purchasedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        firstUseOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        priorInspectedOn: { type: string, format: date, nullable: true, description: Last inspection on paper, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        intervalMonths: { type: integer, minimum: 1, maximum: 60, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' } }
        serviceLifeYears: { type: integer, minimum: 1, maximum: 50, nullable: true, description: Suggests expiresOn and has no other effect, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=50' } }
        expiresOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        washLimit: { type: integer, minimum: 1, maximum: 1000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=1000' } }
        notes: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        manufacturerContact: { type: string, maxLength: 300, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=20,dive' } }
    FallSystemCreatePayload:
      type: object
      additionalProperties: false
      required: [unitId, name, kind, installedOn, intervalMonths]
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        kind: { allOf: [{ $ref: '#/components/schemas/FallSystemKind' }], x-oapi-codegen-extra-tags: { validate: 'oneof=anchorPoint horizontalLifeline verticalLifeline rigidRail' } }
        installedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01-02' } }
        priorInspectedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        intervalMonths: { type: integer, minimum: 1, maximum: 60, x-oapi-codegen-extra-tags: { validate: 'min=1,max=60' } }
        locationNote: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=20,dive', gorm: 'serializer:json' } }
    FallSystemUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        kind: { allOf: [{ $ref: '#/components/schemas/FallSystemKind' }], x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=anchorPoint horizontalLifeline verticalLifeline rigidRail' } }
        installedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        priorInspectedOn: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        intervalMonths: { type: integer, minimum: 1, maximum: 60, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' } }
        locationNote: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        documents: { type: array, items: { $ref: '#/components/schemas/Document' }, maxItems: 20, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=20,dive' } }
    KitCreatePayload:
      type: object
      additionalProperties: false
      required: [unitId, name]
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        code: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
    KitUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        unitId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        name: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        code: { type: string, maxLength: 60, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
    ChecklistCreatePayload:
      type: object
      additionalProperties: false
      required: [category, points]
      properties:
        category: { type: string, minLength: 1, maxLength: 60, x-oapi-codegen-extra-tags: { validate: 'notblank,max=60' } }
        points: { type: array, items: { $ref: '#/components/schemas/ChecklistPoint' }, minItems: 1, maxItems: 100, x-oapi-codegen-extra-tags: { validate: 'min=1,max=100,dive', gorm: 'serializer:json' } }
    ChecklistUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        points: { type: array, items: { $ref: '#/components/schemas/ChecklistPoint' }, minItems: 1, maxItems: 100, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=100,dive' } }
    WorkwearStockCreatePayload:
      type: object
      additionalProperties: false
      required: [garmentType, size]
      properties:
        garmentType: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        size: { type: string, minLength: 1, maxLength: 30, x-oapi-codegen-extra-tags: { validate: 'notblank,max=30' } }
        lowStockLevel: { type: integer, minimum: 0, maximum: 1000000, nullable: true, description: Stock is low at or below this quantity, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000' } }
        quantity: { type: integer, minimum: 0, maximum: 1000000, description: Opening stock, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000' } }
    WorkwearStockUpdatePayload:
      type: object
      additionalProperties: false
      properties:
        garmentType: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=120' } }
        size: { type: string, minLength: 1, maxLength: 30, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=30' } }
        lowStockLevel: { type: integer, minimum: 0, maximum: 1000000, nullable: true, description: Stock is low at or below this quantity, x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000' } }
    TagBindPayload:
      type: object
      additionalProperties: false
      required: [targetType, tagUid]
      properties:
        targetType: { allOf: [{ $ref: '#/components/schemas/TargetType' }], x-oapi-codegen-extra-tags: { validate: 'oneof=item fallSystem kit' } }
        tagUid: { type: string, pattern: '^[0-9A-F]{8,32}$', x-oapi-codegen-extra-tags: { validate: 'min=8,max=32' } }
        rebind: { type: boolean }
    TagUnbindPayload:
      type: object
      additionalProperties: false
      required: [targetType, tagUid]
      properties:
        targetType: { allOf: [{ $ref: '#/components/schemas/TargetType' }], x-oapi-codegen-extra-tags: { validate: 'oneof=item fallSystem kit' } }
        tagUid: { type: string, pattern: '^[0-9A-F]{8,32}$', x-oapi-codegen-extra-tags: { validate: 'min=8,max=32' } }
        rebind: { type: boolean, description: Ignored }
    AssignPayload:
      type: object
      additionalProperties: false
      required: [workerId]
      properties:
        workerId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
    RetirePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/RetireReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=endOfLife damage fallArrest recall missing other' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    FallSystemRetirePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/RetireReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=endOfLife damage fallArrest recall missing other' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        componentIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, description: The components that the user saw. Those that have left the system since are quarantined. An unknown id is ignored, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,unique,dive,uuid' } }
    QuarantinePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/QuarantineReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=fallArrest damage recall missing' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        recallId: { type: string, format: uuid, description: The recall whose manual check found the item affected. An unknown id is ignored, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
    FallSystemQuarantinePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/QuarantineReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=fallArrest damage recall missing' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        componentIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, description: The components that the user saw. Those that have left the system since are quarantined. An unknown id is ignored, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,unique,dive,uuid' } }
    KitQuarantinePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/QuarantineReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=fallArrest damage recall missing' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        photoRef: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        memberIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, description: The members that the user saw. They are quarantined even if they have left the kit since, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,unique,dive,uuid' } }
    ServicePayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { allOf: [{ $ref: '#/components/schemas/ServiceReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=wash repair manufacturerService' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    MemberPayload:
      type: object
      additionalProperties: false
      required: [itemId]
      properties:
        itemId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
    MemberInspection:
      type: object
      additionalProperties: false
      required: [id, targetId, results, verdict, clearedDefectIds, photos]
      properties:
        id: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        targetId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        results: { type: array, items: { $ref: '#/components/schemas/InspectionResult' }, maxItems: 500, x-oapi-codegen-extra-tags: { validate: 'max=500,dive' } }
        verdict: { allOf: [{ $ref: '#/components/schemas/Verdict' }], x-oapi-codegen-extra-tags: { validate: 'oneof=fit unfit' } }
        note: { type: string, maxLength: 2000, nullable: true, description: Required to clear a fallArrest or recall defect, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        clearedDefectIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, x-oapi-codegen-extra-tags: { validate: 'max=100,unique,dive,uuid' } }
        photos: { type: array, items: { type: string, format: uuid }, maxItems: 20, x-oapi-codegen-extra-tags: { validate: 'max=20,unique,dive,uuid' } }
        snapshot: { $ref: '#/components/schemas/InspectionSnapshot' }
    InspectionCreatePayload:
      type: object
      additionalProperties: false
      required: [targetType, targetId, doneOn, results, verdict, clearedDefectIds, photos, signatureRef, reportRef]
      properties:
        targetType: { allOf: [{ $ref: '#/components/schemas/TargetType' }], x-oapi-codegen-extra-tags: { validate: 'oneof=item fallSystem kit' } }
        targetId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        doneOn: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
        results: { type: array, items: { $ref: '#/components/schemas/InspectionResult' }, maxItems: 500, x-oapi-codegen-extra-tags: { validate: 'max=500,dive' } }
        verdict: { allOf: [{ $ref: '#/components/schemas/Verdict' }], x-oapi-codegen-extra-tags: { validate: 'oneof=fit unfit' } }
        note: { type: string, maxLength: 2000, nullable: true, description: Required to clear a fallArrest or recall defect, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
        clearedDefectIds: { type: array, items: { type: string, format: uuid }, maxItems: 100, x-oapi-codegen-extra-tags: { validate: 'max=100,unique,dive,uuid' } }
        photos: { type: array, items: { type: string, format: uuid }, maxItems: 20, x-oapi-codegen-extra-tags: { validate: 'max=20,unique,dive,uuid' } }
        snapshot: { $ref: '#/components/schemas/InspectionSnapshot' }
        signatureRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        reportRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        batchId: { type: string, format: uuid, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,uuid' } }
        members: { type: array, items: { $ref: '#/components/schemas/MemberInspection' }, maxItems: 5000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,dive' } }
        absentMemberIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,unique,dive,uuid' } }
    InspectionVoidPayload:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 2000, x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' } }
    InspectionBatchCreatePayload:
      type: object
      additionalProperties: false
      required: [doneOn, inspectionIds, signatureRef, certificateRef]
      properties:
        doneOn: { type: string, format: date-time, x-oapi-codegen-extra-tags: { validate: required } }
        inspectionIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 2000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=2000,unique,dive,uuid' } }
        signatureRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        certificateRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
    WorkwearStockAdjustPayload:
      type: object
      additionalProperties: false
      required: [quantityDelta, reason]
      properties:
        quantityDelta: { type: integer, minimum: -1000000, maximum: 1000000, description: 'Not 0, and positive for receive', x-oapi-codegen-extra-tags: { validate: 'min=-1000000,max=1000000' } }
        reason: { allOf: [{ $ref: '#/components/schemas/StockAdjustReason' }], x-oapi-codegen-extra-tags: { validate: 'oneof=receive correct' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    WorkwearIssueCreatePayload:
      type: object
      additionalProperties: false
      required: [workerId, stockId, quantity, issuedOn]
      properties:
        workerId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        stockId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        quantity: { type: integer, minimum: 1, maximum: 10000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' } }
        issuedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01-02' } }
    WorkwearIssueClosePayload:
      type: object
      additionalProperties: false
      required: [quantity]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 10000, x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' } }
        reason: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    HandoverCreatePayload:
      type: object
      additionalProperties: false
      required: [workerId, issuedOn, itemIds, kitIds, workwear, signatureRef, receiptRef, snapshot]
      properties:
        workerId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        issuedOn: { type: string, format: date, x-oapi-codegen-extra-tags: { validate: 'datetime=2006-01-02' } }
        itemIds: { type: array, items: { type: string, format: uuid }, maxItems: 200, x-oapi-codegen-extra-tags: { validate: 'max=200,unique,dive,uuid' } }
        kitIds: { type: array, items: { type: string, format: uuid }, maxItems: 50, x-oapi-codegen-extra-tags: { validate: 'max=50,unique,dive,uuid' } }
        workwear: { type: array, items: { $ref: '#/components/schemas/HandoverWorkwear' }, maxItems: 100, x-oapi-codegen-extra-tags: { validate: 'max=100,dive' } }
        signatureRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        receiptRef: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: uuid } }
        snapshot: { $ref: '#/components/schemas/HandoverSnapshot' }
    RecallCreatePayload:
      description: Each range has both bounds or neither. With no range the whole model is recalled.
      type: object
      additionalProperties: false
      required: [manufacturer, model]
      properties:
        manufacturer: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        model: { type: string, minLength: 1, maxLength: 120, x-oapi-codegen-extra-tags: { validate: 'notblank,max=120' } }
        serialFrom: { type: string, minLength: 1, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        serialTo: { type: string, minLength: 1, maxLength: 100, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=100' } }
        manufacturedFrom: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        manufacturedTo: { type: string, format: date, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,datetime=2006-01-02' } }
        note: { type: string, maxLength: 2000, nullable: true, x-oapi-codegen-extra-tags: { validate: 'omitnil,max=2000' } }
    MutationEnvelope:
      type: object
      required: [id, recordId, occurredAt]
      properties:
        id: { type: string, format: uuid }
        recordId: { type: string, format: uuid }
        baseVersion: { type: integer, description: For update and delete }
        baseMutationId: { type: string, format: uuid, description: 'In place of baseVersion: the version that this earlier mutation produced' }
        occurredAt: { type: string, format: date-time }
    Mutation:
      x-go-type: json.RawMessage
      oneOf:
        - { $ref: '#/components/schemas/CompanyUpdateMutation' }
        - { $ref: '#/components/schemas/UnitCreateMutation' }
        - { $ref: '#/components/schemas/UnitUpdateMutation' }
        - { $ref: '#/components/schemas/UnitDeleteMutation' }
        - { $ref: '#/components/schemas/WorkerCreateMutation' }
        - { $ref: '#/components/schemas/WorkerUpdateMutation' }
        - { $ref: '#/components/schemas/WorkerDeleteMutation' }
        - { $ref: '#/components/schemas/ItemCreateMutation' }
        - { $ref: '#/components/schemas/ItemUpdateMutation' }
        - { $ref: '#/components/schemas/ItemDeleteMutation' }
        - { $ref: '#/components/schemas/FallSystemCreateMutation' }
        - { $ref: '#/components/schemas/FallSystemUpdateMutation' }
        - { $ref: '#/components/schemas/FallSystemDeleteMutation' }
        - { $ref: '#/components/schemas/KitCreateMutation' }
        - { $ref: '#/components/schemas/KitUpdateMutation' }
        - { $ref: '#/components/schemas/KitDeleteMutation' }
        - { $ref: '#/components/schemas/ChecklistCreateMutation' }
        - { $ref: '#/components/schemas/ChecklistUpdateMutation' }
        - { $ref: '#/components/schemas/ChecklistDeleteMutation' }
        - { $ref: '#/components/schemas/WorkwearStockCreateMutation' }
        - { $ref: '#/components/schemas/WorkwearStockUpdateMutation' }
        - { $ref: '#/components/schemas/WorkwearStockDeleteMutation' }
        - { $ref: '#/components/schemas/TagBindMutation' }
        - { $ref: '#/components/schemas/TagUnbindMutation' }
        - { $ref: '#/components/schemas/ItemAssignMutation' }
        - { $ref: '#/components/schemas/KitAssignMutation' }
        - { $ref: '#/components/schemas/ItemReturnMutation' }
        - { $ref: '#/components/schemas/KitReturnMutation' }
        - { $ref: '#/components/schemas/ItemRetireMutation' }
        - { $ref: '#/components/schemas/FallSystemRetireMutation' }
        - { $ref: '#/components/schemas/ItemQuarantineMutation' }
        - { $ref: '#/components/schemas/FallSystemQuarantineMutation' }
        - { $ref: '#/components/schemas/KitQuarantineMutation' }
        - { $ref: '#/components/schemas/ItemServiceMutation' }
        - { $ref: '#/components/schemas/FallSystemServiceMutation' }
        - { $ref: '#/components/schemas/KitAddMemberMutation' }
        - { $ref: '#/components/schemas/KitRemoveMemberMutation' }
        - { $ref: '#/components/schemas/FallSystemAddComponentMutation' }
        - { $ref: '#/components/schemas/FallSystemRemoveComponentMutation' }
        - { $ref: '#/components/schemas/InspectionCreateMutation' }
        - { $ref: '#/components/schemas/InspectionVoidMutation' }
        - { $ref: '#/components/schemas/InspectionBatchCreateMutation' }
        - { $ref: '#/components/schemas/WorkwearStockAdjustMutation' }
        - { $ref: '#/components/schemas/WorkwearIssueCreateMutation' }
        - { $ref: '#/components/schemas/WorkwearIssueReturnMutation' }
        - { $ref: '#/components/schemas/WorkwearIssueDismissMutation' }
        - { $ref: '#/components/schemas/HandoverCreateMutation' }
        - { $ref: '#/components/schemas/RecallCreateMutation' }
        - { $ref: '#/components/schemas/RecallExcludeItemMutation' }
        - { $ref: '#/components/schemas/RecallDeleteMutation' }
      discriminator:
        propertyName: type
        mapping:
          company.update: '#/components/schemas/CompanyUpdateMutation'
          unit.create: '#/components/schemas/UnitCreateMutation'
          unit.update: '#/components/schemas/UnitUpdateMutation'
          unit.delete: '#/components/schemas/UnitDeleteMutation'
          worker.create: '#/components/schemas/WorkerCreateMutation'
          worker.update: '#/components/schemas/WorkerUpdateMutation'
          worker.delete: '#/components/schemas/WorkerDeleteMutation'
          item.create: '#/components/schemas/ItemCreateMutation'
          item.update: '#/components/schemas/ItemUpdateMutation'
          item.delete: '#/components/schemas/ItemDeleteMutation'
          fallSystem.create: '#/components/schemas/FallSystemCreateMutation'
          fallSystem.update: '#/components/schemas/FallSystemUpdateMutation'
          fallSystem.delete: '#/components/schemas/FallSystemDeleteMutation'
          kit.create: '#/components/schemas/KitCreateMutation'
          kit.update: '#/components/schemas/KitUpdateMutation'
          kit.delete: '#/components/schemas/KitDeleteMutation'
          checklist.create: '#/components/schemas/ChecklistCreateMutation'
          checklist.update: '#/components/schemas/ChecklistUpdateMutation'
          checklist.delete: '#/components/schemas/ChecklistDeleteMutation'
          workwearStock.create: '#/components/schemas/WorkwearStockCreateMutation'
          workwearStock.update: '#/components/schemas/WorkwearStockUpdateMutation'
          workwearStock.delete: '#/components/schemas/WorkwearStockDeleteMutation'
          tag.bind: '#/components/schemas/TagBindMutation'
          tag.unbind: '#/components/schemas/TagUnbindMutation'
          item.assign: '#/components/schemas/ItemAssignMutation'
          kit.assign: '#/components/schemas/KitAssignMutation'
          item.return: '#/components/schemas/ItemReturnMutation'
          kit.return: '#/components/schemas/KitReturnMutation'
          item.retire: '#/components/schemas/ItemRetireMutation'
          fallSystem.retire: '#/components/schemas/FallSystemRetireMutation'
          item.quarantine: '#/components/schemas/ItemQuarantineMutation'
          fallSystem.quarantine: '#/components/schemas/FallSystemQuarantineMutation'
          kit.quarantine: '#/components/schemas/KitQuarantineMutation'
          item.service: '#/components/schemas/ItemServiceMutation'
          fallSystem.service: '#/components/schemas/FallSystemServiceMutation'
          kit.addMember: '#/components/schemas/KitAddMemberMutation'
          kit.removeMember: '#/components/schemas/KitRemoveMemberMutation'
          fallSystem.addComponent: '#/components/schemas/FallSystemAddComponentMutation'
          fallSystem.removeComponent: '#/components/schemas/FallSystemRemoveComponentMutation'
          inspection.create: '#/components/schemas/InspectionCreateMutation'
          inspection.void: '#/components/schemas/InspectionVoidMutation'
          inspectionBatch.create: '#/components/schemas/InspectionBatchCreateMutation'
          workwearStock.adjust: '#/components/schemas/WorkwearStockAdjustMutation'
          workwearIssue.create: '#/components/schemas/WorkwearIssueCreateMutation'
          workwearIssue.return: '#/components/schemas/WorkwearIssueReturnMutation'
          workwearIssue.dismiss: '#/components/schemas/WorkwearIssueDismissMutation'
          handover.create: '#/components/schemas/HandoverCreateMutation'
          recall.create: '#/components/schemas/RecallCreateMutation'
          recall.excludeItem: '#/components/schemas/RecallExcludeItemMutation'
          recall.delete: '#/components/schemas/RecallDeleteMutation'
    CompanyUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [company.update] }, payload: { $ref: '#/components/schemas/CompanyUpdatePayload' } } }
    UnitCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [unit.create] }, payload: { $ref: '#/components/schemas/UnitCreatePayload' } } }
    UnitUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [unit.update] }, payload: { $ref: '#/components/schemas/UnitUpdatePayload' } } }
    UnitDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [unit.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    WorkerCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [worker.create] }, payload: { $ref: '#/components/schemas/WorkerCreatePayload' } } }
    WorkerUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [worker.update] }, payload: { $ref: '#/components/schemas/WorkerUpdatePayload' } } }
    WorkerDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [worker.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    ItemCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.create] }, payload: { $ref: '#/components/schemas/ItemCreatePayload' } } }
    ItemUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.update] }, payload: { $ref: '#/components/schemas/ItemUpdatePayload' } } }
    ItemDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    FallSystemCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.create] }, payload: { $ref: '#/components/schemas/FallSystemCreatePayload' } } }
    FallSystemUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.update] }, payload: { $ref: '#/components/schemas/FallSystemUpdatePayload' } } }
    FallSystemDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    KitCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.create] }, payload: { $ref: '#/components/schemas/KitCreatePayload' } } }
    KitUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.update] }, payload: { $ref: '#/components/schemas/KitUpdatePayload' } } }
    KitDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    ChecklistCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [checklist.create] }, payload: { $ref: '#/components/schemas/ChecklistCreatePayload' } } }
    ChecklistUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [checklist.update] }, payload: { $ref: '#/components/schemas/ChecklistUpdatePayload' } } }
    ChecklistDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [checklist.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    WorkwearStockCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearStock.create] }, payload: { $ref: '#/components/schemas/WorkwearStockCreatePayload' } } }
    WorkwearStockUpdateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearStock.update] }, payload: { $ref: '#/components/schemas/WorkwearStockUpdatePayload' } } }
    WorkwearStockDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearStock.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    TagBindMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [tag.bind] }, payload: { $ref: '#/components/schemas/TagBindPayload' } } }
    TagUnbindMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [tag.unbind] }, payload: { $ref: '#/components/schemas/TagUnbindPayload' } } }
    ItemAssignMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.assign] }, payload: { $ref: '#/components/schemas/AssignPayload' } } }
    KitAssignMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.assign] }, payload: { $ref: '#/components/schemas/AssignPayload' } } }
    ItemReturnMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.return] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    KitReturnMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.return] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    ItemRetireMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.retire] }, payload: { $ref: '#/components/schemas/RetirePayload' } } }
    FallSystemRetireMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.retire] }, payload: { $ref: '#/components/schemas/FallSystemRetirePayload' } } }
    ItemQuarantineMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.quarantine] }, payload: { $ref: '#/components/schemas/QuarantinePayload' } } }
    FallSystemQuarantineMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.quarantine] }, payload: { $ref: '#/components/schemas/FallSystemQuarantinePayload' } } }
    KitQuarantineMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.quarantine] }, payload: { $ref: '#/components/schemas/KitQuarantinePayload' } } }
    ItemServiceMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [item.service] }, payload: { $ref: '#/components/schemas/ServicePayload' } } }
    FallSystemServiceMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.service] }, payload: { $ref: '#/components/schemas/ServicePayload' } } }
    KitAddMemberMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.addMember] }, payload: { $ref: '#/components/schemas/MemberPayload' } } }
    KitRemoveMemberMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [kit.removeMember] }, payload: { $ref: '#/components/schemas/MemberPayload' } } }
    FallSystemAddComponentMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.addComponent] }, payload: { $ref: '#/components/schemas/MemberPayload' } } }
    FallSystemRemoveComponentMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [fallSystem.removeComponent] }, payload: { $ref: '#/components/schemas/MemberPayload' } } }
    InspectionCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [inspection.create] }, payload: { $ref: '#/components/schemas/InspectionCreatePayload' } } }
    InspectionVoidMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [inspection.void] }, payload: { $ref: '#/components/schemas/InspectionVoidPayload' } } }
    InspectionBatchCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [inspectionBatch.create] }, payload: { $ref: '#/components/schemas/InspectionBatchCreatePayload' } } }
    WorkwearStockAdjustMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearStock.adjust] }, payload: { $ref: '#/components/schemas/WorkwearStockAdjustPayload' } } }
    WorkwearIssueCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearIssue.create] }, payload: { $ref: '#/components/schemas/WorkwearIssueCreatePayload' } } }
    WorkwearIssueReturnMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearIssue.return] }, payload: { $ref: '#/components/schemas/WorkwearIssueClosePayload' } } }
    WorkwearIssueDismissMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [workwearIssue.dismiss] }, payload: { $ref: '#/components/schemas/WorkwearIssueClosePayload' } } }
    HandoverCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [handover.create] }, payload: { $ref: '#/components/schemas/HandoverCreatePayload' } } }
    RecallCreateMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [recall.create] }, payload: { $ref: '#/components/schemas/RecallCreatePayload' } } }
    RecallExcludeItemMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [recall.excludeItem] }, payload: { $ref: '#/components/schemas/MemberPayload' } } }
    RecallDeleteMutation:
      x-go-type: json.RawMessage
      allOf:
        - { $ref: '#/components/schemas/MutationEnvelope' }
        - { type: object, required: [type, payload], properties: { type: { type: string, enum: [recall.delete] }, payload: { $ref: '#/components/schemas/EmptyPayload' } } }
    ExportKind:
      type: string
      enum: [register, inspections, workwear, events]
    ExportFormat:
      type: string
      enum: [xlsx, csv]
    ImportKind:
      type: string
      enum: [items, workers]
    ImportField:
      type: string
      enum: [recordType, serial, manufacturer, model, category, itemType, status, nextDueOn, priorInspectedOn, result, defects, intervalMonths, manufacturedOn, purchasedOn, firstUseOn, expiresOn, serviceLifeYears, batchNumber, site, unit, holder, employeeCode, kit, kitCode, fallSystem, installedOn, tagUid, washCount, washLimit, notes, createdOn, retiredOn, manufacturerContact, fullName, firstName, lastName, active]
    ImportEncoding:
      type: string
      enum: [utf-8, windows-1252, windows-1250]
    ImportDateOrder:
      type: string
      enum: [dayFirst, monthFirst]
    ImportOptions:
      type: object
      additionalProperties: false
      properties:
        columnMapping: { type: object, description: 'Corrections of the automatic match: the zero-based column index of an ImportField, or null to leave the field out', additionalProperties: { type: integer, nullable: true }, x-go-type-skip-optional-pointer: true }
        dateOrder: { allOf: [{ $ref: '#/components/schemas/ImportDateOrder' }], x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,oneof=dayFirst monthFirst' } }
        encoding: { allOf: [{ $ref: '#/components/schemas/ImportEncoding' }], x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,oneof=utf-8 windows-1252 windows-1250' } }
        language: { allOf: [{ $ref: '#/components/schemas/Language' }], x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,oneof=en it' } }
        defaultUnitId: { type: string, format: uuid, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,uuid' } }
        defaultCategory: { type: string, maxLength: 60, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: 'omitempty,notblank,max=60' } }
        sheetName: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: max=100 } }
    ImportColumn:
      type: object
      required: [header, sample, field]
      properties:
        header: { type: string }
        sample: { type: string, description: The first value that is not empty }
        field: { allOf: [{ $ref: '#/components/schemas/ImportField' }], nullable: true }
    ImportEncodingQuestion:
      description: The first cell that is not UTF-8, as windows-1252 and as windows-1250 text.
      type: object
      required: [line, western, centralEuropean]
      properties:
        line: { type: integer }
        western: { type: string }
        centralEuropean: { type: string }
    ImportDateQuestion:
      description: The first ambiguous date in a column whose values do not settle its order.
      type: object
      required: [line, header, value, dayFirstOn, monthFirstOn]
      properties:
        line: { type: integer }
        header: { type: string }
        value: { type: string }
        dayFirstOn: { type: string, format: date }
        monthFirstOn: { type: string, format: date }
    ImportQuestions:
      type: object
      required: [encoding, dateOrder, missingFields, ambiguousFields]
      properties:
        encoding: { allOf: [{ $ref: '#/components/schemas/ImportEncodingQuestion' }], nullable: true }
        dateOrder: { allOf: [{ $ref: '#/components/schemas/ImportDateQuestion' }], nullable: true }
        missingFields: { type: array, items: { $ref: '#/components/schemas/ImportField' }, description: Required fields with neither a column nor a default }
        ambiguousFields: { type: array, items: { $ref: '#/components/schemas/ImportField' }, description: Fields that several columns match }
    ImportRow:
      type: object
      required: [line, label]
      properties:
        line: { type: integer }
        label: { type: string }
        manufacturedOn: { type: string, format: date }
        priorInspectedOn: { type: string, format: date }
        nextDueOn: { type: string, format: date }
        isOutOfService: { type: boolean }
        isRetired: { type: boolean }
    ImportRowError:
      type: object
      required: [line, code, header, value, message]
      properties:
        line: { type: integer }
        code: { $ref: '#/components/schemas/ImportErrorCode' }
        header: { type: string, description: Empty when the whole row is at fault }
        value: { type: string }
        message: { type: string, description: 'The cause for the user, in options.language' }
    ImportErrorCode:
      type: string
      enum: [required, invalid, tooLong, outOfRange, futureDate, beforeManufacture, notAfterManufacture, invalidDate, invalidNumber, unknownResult, damagedNumber, damagedText, unclosedQuote, extraCells, duplicateRow, existsOutsideBranch, existsInService, unsafeRowSkipped, dueDateMismatch, unitNotAllowed, ambiguousName, holderNotAllowed, workerInactive, employeeCodeInUse, unknownFallSystem, componentConflict, tagInUse, notImported]
    ImportNames:
      type: object
      required: [count, names]
      properties:
        count: { type: integer }
        names: { type: array, items: { type: string }, description: The first 100 }
    ImportCounts:
      description: Numbers of rows. outOfServiceCount is part of newCount.
      type: object
      required: [newCount, outOfServiceCount, existingCount, failedCount]
      properties:
        newCount: { type: integer }
        outOfServiceCount: { type: integer }
        existingCount: { type: integer }
        failedCount: { type: integer }
    ImportPreview:
      description: While a question is open, isReady is false, no row has been checked, and a commit is refused.
      type: object
      required: [id, sheetNames, sheetName, fields, columns, rowCount, isReady, questions, counts, newUnits, newWorkers, newKits, newFallSystems, newRows, existingRows, errors]
      properties:
        id: { type: string, format: uuid }
        sheetNames: { type: array, items: { type: string }, description: Empty for CSV }
        sheetName: { type: string }
        fields: { type: array, items: { $ref: '#/components/schemas/ImportField' }, description: Every field that this kind of import reads }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        rowCount: { type: integer }
        isReady: { type: boolean }
        questions: { $ref: '#/components/schemas/ImportQuestions' }
        counts: { $ref: '#/components/schemas/ImportCounts' }
        newUnits: { $ref: '#/components/schemas/ImportNames' }
        newWorkers: { $ref: '#/components/schemas/ImportNames' }
        newKits: { $ref: '#/components/schemas/ImportNames' }
        newFallSystems: { $ref: '#/components/schemas/ImportNames' }
        newRows: { type: array, items: { $ref: '#/components/schemas/ImportRow' }, description: The first 100 }
        existingRows: { type: array, items: { $ref: '#/components/schemas/ImportRow' }, description: The first 100 }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowError' }, description: The first 1000 }
    ImportProgress:
      description: The import is complete when processedRowCount equals rowCount.
      type: object
      required: [id, rowCount, processedRowCount, counts]
      properties:
        id: { type: string, format: uuid }
        rowCount: { type: integer }
        processedRowCount: { type: integer }
        counts: { $ref: '#/components/schemas/ImportCounts' }
