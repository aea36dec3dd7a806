openapi: 3.1.0
info:
  title: Countersign API
  version: 1.0.0
  description: >-
    JSON is camelCase and timestamps are RFC 3339 in UTC. Sign-in follows OAuth 2.0, so its
    parameters, responses and errors are snake_case. Every other error is an RFC 9457 problem document.
security:
  - bearerToken: []

paths:
  /version:
    get:
      operationId: getVersion
      tags: [system]
      summary: Platform version and organization name
      security: []
      responses:
        '200':
          description: The version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerVersion' }
        default: { $ref: '#/components/responses/Failure' }

  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Liveness of the process
      security: []
      responses:
        '200':
          description: The process runs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Readiness of the database
      security: []
      responses:
        '200':
          description: The server can take requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/authorize:
    get:
      operationId: authorize
      tags: [handwritten]
      summary: 'Sign-in page, or a redirect to the OpenID Connect provider'
      security: []
      parameters:
        - name: response_type
          in: query
          required: true
          schema: { type: string, enum: [code] }
        - name: client_id
          in: query
          required: true
          schema: { type: string, enum: [countersign-app] }
        - name: redirect_uri
          in: query
          required: true
          schema: { type: string }
        - name: code_challenge
          in: query
          required: true
          schema: { type: string }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
        - name: state
          in: query
          schema: { type: string }
        - name: login_hint
          in: query
          description: Prefills the email input.
          schema: { type: string }
      responses:
        '200':
          description: The sign-in form.
          content:
            text/html:
              schema: { type: string }
        '302': { description: Redirect to the provider. }
        '400':
          description: A page that says why the request is invalid.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /auth/token:
    post:
      operationId: exchangeCode
      tags: [auth]
      summary: Exchange an authorization code for tokens
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/CodeGrant' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenGrant' }
        '400': { $ref: '#/components/responses/OAuthFailure' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the refresh token
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/RefreshGrant' }
      responses:
        '200':
          description: 'New tokens, without biometric_key.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenGrant' }
        '400': { $ref: '#/components/responses/OAuthFailure' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/reauth:
    post:
      operationId: reauthenticate
      tags: [auth]
      summary: Confirm the identity for named submissions. A wrong key or code is 403 reauth_required
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReauthRequest' }
      responses:
        '200':
          description: The confirmation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReauthGrant' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/revoke:
    post:
      operationId: revokeSession
      tags: [auth]
      summary: End the calling session
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/revocations:
    post:
      operationId: revokeSessionByToken
      tags: [auth]
      summary: End the session of a revocation token, for a device that signed out offline
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Revocation' }
      responses:
        '204': { description: 'Done, also for an invalid token or an ended session.' }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getProfile
      tags: [account]
      summary: The signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserProfile' }
        default: { $ref: '#/components/responses/Failure' }

  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password and end every other session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /me/sessions:
    get:
      operationId: listSessions
      tags: [account]
      summary: Signed-in devices
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The live sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceSessionPage' }
        default: { $ref: '#/components/responses/Failure' }

  /me/sessions/{id}:
    delete:
      operationId: deleteSession
      tags: [account]
      summary: Sign a device out
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /me/absence:
    get:
      operationId: getAbsence
      tags: [account]
      summary: The current or planned absence
      responses:
        '200':
          description: 'The absence, if one is set.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceSetting' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: setAbsence
      tags: [account]
      summary: Name a substitute for a date range
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceRequest' }
      responses:
        '200':
          description: The stored absence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceSetting' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAbsence
      tags: [account]
      summary: End the absence
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /people:
    get:
      operationId: listPeople
      tags: [account]
      summary: 'Enabled users, by name'
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matching users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonPage' }
        default: { $ref: '#/components/responses/Failure' }

  /tasks:
    get:
      operationId: listTasks
      tags: [tasks]
      summary: 'Open tasks, most urgent first'
      parameters:
        - name: filter
          in: query
          schema: { type: string, enum: [all, overdue, dueToday] }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/TimeZone'
        - name: include
          in: query
          description: Adds the detail properties to each task.
          schema: { type: string, enum: [form] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: A page of tasks.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        '304': { description: The response matches If-None-Match. }
        default: { $ref: '#/components/responses/Failure' }

  /tasks/{id}:
    get:
      operationId: getTask
      tags: [tasks]
      summary: An open task with its detail properties. A closed task is 409 task_closed
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The task.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }

  /tasks/{id}/claim:
    post:
      operationId: claimTask
      tags: [tasks]
      summary: Take a group task
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The task with its detail properties.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }

  /tasks/{id}/release:
    post:
      operationId: releaseTask
      tags: [tasks]
      summary: Return a claimed task to its group
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The task with its detail properties.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Failure' }

  /tasks/{id}/delegate:
    post:
      operationId: delegateTask
      tags: [tasks]
      summary: Hand a task to a colleague
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DelegationRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /definitions:
    get:
      operationId: listDefinitions
      tags: [definitions]
      summary: Current workflows
      parameters:
        - name: include
          in: query
          description: Adds the start form of each workflow that the user may start.
          schema: { type: string, enum: [form] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: A page of workflows.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkflowDefinitionPage' }
        '304': { description: The response matches If-None-Match. }
        default: { $ref: '#/components/responses/Failure' }

  /forms/{definitionId}:
    get:
      operationId: getStartForm
      tags: [definitions]
      summary: The start form of a workflow
      parameters:
        - name: definitionId
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The form.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Form' }
        default: { $ref: '#/components/responses/Failure' }

  /submissions:
    post:
      operationId: createSubmission
      tags: [submissions]
      summary: Start an instance or complete a task. Idempotent by id
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Submission' }
      responses:
        '201':
          description: The submission is committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubmissionResult' }
        default: { $ref: '#/components/responses/Failure' }

  /attachments:
    post:
      operationId: uploadAttachment
      tags: [attachments]
      summary: Upload a file of at most 20 MB. Idempotent by id
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AttachmentUpload' }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }

  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [attachments]
      summary: 'The bytes of a file, with Range support'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /instances:
    get:
      operationId: listInstances
      tags: [instances]
      summary: 'Instances that the user started or took part in, newest first'
      parameters:
        - $ref: '#/components/parameters/Query'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/InstanceStatus' }
        - name: scope
          in: query
          description: "participated is the default; owned lists the workflows of the user's owner groups."
          schema: { type: string, enum: [participated, started, owned] }
        - name: code
          in: query
          description: Lists every instance visible to the user that holds this scanned value.
          schema: { type: string, maxLength: 4096 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of instances.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstancePage' }
        default: { $ref: '#/components/responses/Failure' }

  /instances/{id}:
    get:
      operationId: getInstance
      tags: [instances]
      summary: 'An instance with its values, files and history'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The instance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstanceDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /instances/{id}/comments:
    post:
      operationId: createComment
      tags: [instances]
      summary: Comment on an instance. Idempotent by id
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentRequest' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstanceComment' }
        default: { $ref: '#/components/responses/Failure' }

  /instances/{id}/withdraw:
    post:
      operationId: withdrawInstance
      tags: [instances]
      summary: 'Withdraw an active instance, as its initiator'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TerminationRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /instances/{id}/cancel:
    post:
      operationId: cancelInstance
      tags: [instances]
      summary: 'Cancel an active instance, as a member of its owner group'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TerminationRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /instances/{id}/reassign:
    post:
      operationId: reassignTask
      tags: [instances]
      summary: 'Move an open task to another user, as a member of the owner group'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReassignmentRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /reports:
    get:
      operationId: listReports
      tags: [reports]
      summary: Reports that the user may open
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}:
    get:
      operationId: getReport
      tags: [reports]
      summary: One page of a report
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: page
          in: query
          schema: { type: integer, minimum: 1, default: 1 }
        - name: pageSize
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 25 }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/InstanceStatus' }
        - $ref: '#/components/parameters/StartedFrom'
        - $ref: '#/components/parameters/StartedTo'
        - $ref: '#/components/parameters/TimeZone'
        - $ref: '#/components/parameters/Sort'
        - $ref: '#/components/parameters/Direction'
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}/chart:
    get:
      operationId: getReportChart
      tags: [reports]
      summary: The chart and total over all matching rows
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/InstanceStatus' }
        - $ref: '#/components/parameters/StartedFrom'
        - $ref: '#/components/parameters/StartedTo'
        - $ref: '#/components/parameters/TimeZone'
      responses:
        '200':
          description: The chart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportChart' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/{id}/export:
    get:
      operationId: exportReport
      tags: [reports]
      summary: All matching rows as a spreadsheet
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: format
          in: query
          required: true
          schema: { type: string, enum: [xlsx, csv] }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/InstanceStatus' }
        - $ref: '#/components/parameters/StartedFrom'
        - $ref: '#/components/parameters/StartedTo'
        - $ref: '#/components/parameters/TimeZone'
        - $ref: '#/components/parameters/Sort'
        - $ref: '#/components/parameters/Direction'
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /push/register:
    post:
      operationId: registerDevice
      tags: [notifications]
      summary: Register a device for notifications
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDevice' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unregisterDevice
      tags: [notifications]
      summary: Remove a device registration
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDevice' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: 'The stored feed, newest first'
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: streamEvents
      tags: [handwritten]
      summary: 'WebSocket of LiveEvent messages, authorized by the Authorization header or a first LiveAuthentication message'
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  headers:
    ETag:
      required: true
      schema: { type: string }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1024 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Query:
      name: query
      in: query
      description: Substring search that ignores case and accents.
      schema: { type: string, maxLength: 4096 }
    TimeZone:
      name: timeZone
      in: query
      description: IANA time zone in which days begin and end. The default is UTC.
      schema: { type: string, maxLength: 64 }
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string } }
    StartedFrom:
      {
        name: startedFrom,
        in: query,
        description: First day included.,
        schema: { type: string, format: date },
      }
    StartedTo:
      { name: startedTo, in: query, description: Last day included., schema: { type: string, format: date } }
    Sort:
      {
        name: sort,
        in: query,
        description: A column key. The default is the start time.,
        schema: { type: string },
      }
    Direction: { name: direction, in: query, schema: { type: string, enum: [asc, desc], default: desc } }

  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    OAuthFailure:
      description: The grant was refused.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/OAuthError' }

  schemas:
    ClientId:
      description: An id that the client generates, such as a UUID. It is the idempotency key.
      type: string
      pattern: '^[A-Za-z0-9_-]{1,64}$'

    ProblemCode:
      type: string
      enum:
        [
          malformed_request,
          invalid_token,
          reauth_required,
          forbidden,
          not_found,
          method_not_allowed,
          task_closed,
          task_claimed,
          instance_closed,
          idempotency_conflict,
          too_large,
          validation_failed,
          no_eligible_assignee,
          rate_limited,
          internal_error,
          unavailable,
        ]

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: A message that the user can act on. }
        fieldErrors:
          {
            type: object,
            additionalProperties: { type: string },
            description: "Messages by field key. A table cell is `items.0.quantity`; the submission's comment is `$comment`.",
          }
        missingAttachmentIds:
          {
            type: array,
            items: { type: string },
            description: Attachments of the submission that the caller has to upload again.,
          }

    OAuthError:
      type: object
      required: [error, error_description]
      properties:
        error:
          { type: string, enum: [invalid_request, invalid_client, invalid_grant, unsupported_grant_type] }
        error_description: { type: string }

    ServerVersion:
      type: object
      required: [version, name]
      properties:
        version: { type: string }
        name: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    CodeGrant:
      type: object
      required: [grant_type, client_id, code, code_verifier, redirect_uri]
      properties:
        grant_type: { type: string }
        client_id: { type: string }
        code: { type: string }
        code_verifier: { type: string }
        redirect_uri: { type: string }
        device_name: { type: string, description: Shown in the list of signed-in devices. }

    RefreshGrant:
      type: object
      required: [grant_type, refresh_token]
      properties:
        grant_type: { type: string }
        refresh_token: { type: string }
        client_id: { type: string }

    TokenGrant:
      type: object
      required: [access_token, token_type, expires_in, refresh_token]
      properties:
        access_token: { type: string }
        token_type: { type: string }
        expires_in: { type: integer }
        refresh_token: { type: string }
        biometric_key: { type: string }
        revocation_token: { type: string, description: Can end this session and do nothing else. }

    Revocation:
      type: object
      additionalProperties: false
      required: [revocationToken]
      properties:
        revocationToken: { type: string }

    ReauthRequest:
      description: 'Holds either biometricKey, or code and codeVerifier.'
      type: object
      additionalProperties: false
      required: [submissionIds]
      properties:
        submissionIds:
          { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/ClientId' } }
        biometricKey: { type: string }
        code: { type: string }
        codeVerifier: { type: string }
        rotateBiometricKey: { type: boolean }

    ReauthGrant:
      type: object
      required: [reauthToken]
      properties:
        reauthToken: { type: string }
        biometricKey: { type: string }

    UserProfile:
      type: object
      required: [id, email, displayName, hasPassword, isWorkflowOwner]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string }
        hasPassword: { type: boolean, description: False when the user signs in through OpenID Connect. }
        isWorkflowOwner:
          { type: boolean, description: True when the user is in the owner group of a workflow. }

    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { type: string }

    DeviceSession:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { type: string }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        isCurrent: { type: boolean }

    DeviceSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
        nextCursor: { type: [string, 'null'] }

    Person:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string }
        displayName: { type: string }
        email: { type: string, description: Set in the people directory only. }

    PersonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: [string, 'null'] }

    AbsenceRequest:
      type: object
      additionalProperties: false
      required: [substituteId, startsOn, endsOn, timeZone]
      properties:
        substituteId: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date, description: Last day included. }
        timeZone: { type: string }

    Absence:
      type: object
      required: [substitute, startsOn, endsOn, timeZone]
      properties:
        substitute: { $ref: '#/components/schemas/Person' }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        timeZone: { type: string }

    AbsenceSetting:
      type: object
      properties:
        absence: { $ref: '#/components/schemas/Absence' }

    FieldType:
      type: string
      enum: [text, number, date, choice, scan, location, attachment, boolean, person, table]

    Condition:
      description: 'A comparison of one field, or a list of conditions under all or any.'
      type: object
      properties:
        field: { type: string }
        operator: { type: string, enum: [eq, ne, gt, gte, lt, lte, in, isEmpty] }
        value: { x-go-type: json.RawMessage, description: 'Typed like the field; a list for `in`.' }
        all: { type: array, items: { $ref: '#/components/schemas/Condition' } }
        any: { type: array, items: { $ref: '#/components/schemas/Condition' } }

    FormField:
      type: object
      required: [key, label, type, required, readOnly]
      properties:
        key: { type: string }
        label: { type: string }
        type: { $ref: '#/components/schemas/FieldType' }
        required: { type: boolean }
        readOnly: { type: boolean }
        options: { type: array, items: { type: string } }
        maxLength: { type: integer }
        multiline: { type: boolean }
        pattern: { type: string }
        min: { type: number, format: double }
        max: { type: number, format: double }
        decimalPlaces: { type: integer }
        currency: { type: string }
        helpText: { type: string }
        visibleWhen: { $ref: '#/components/schemas/Condition' }
        columns:
          {
            type: array,
            items: { $ref: '#/components/schemas/FormField' },
            description: The cells of a table row.,
          }
        product:
          {
            type: array,
            items: { type: string },
            description: Keys of the cells in the same row whose product is this value.,
          }
        sum: { type: string, description: '`table.column` whose sum is this value.' }

    Path:
      type: object
      required: [id, name, requiresReauth, requiresValidation, requiresComment, style]
      properties:
        id: { type: string }
        name: { type: string }
        requiresReauth: { type: boolean }
        requiresValidation: { type: boolean }
        requiresComment: { type: boolean }
        style: { type: string, enum: [primary, secondary, destructive] }

    Form:
      type: object
      required: [fields, paths]
      properties:
        fields: { type: array, items: { $ref: '#/components/schemas/FormField' } }
        paths: { type: array, items: { $ref: '#/components/schemas/Path' } }
        titleFieldKey: { type: string }

    FieldValues:
      description: >-
        Values by field key. A form's values include those that its conditions and computed fields read.
        In a submission an absent key keeps the stored value and null clears it.
      type: object
      additionalProperties: true
      x-go-type: map[string]json.RawMessage

    LocationValue:
      type: object
      required: [lat, lon, accuracyM, capturedAt]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        accuracyM: { type: number, format: double }
        capturedAt: { type: string, format: date-time }

    AttachmentKind:
      type: string
      enum: [photo, voice, document]

    AttachmentUpload:
      type: object
      required: [id, kind, file]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        durationSec: { type: integer, minimum: 0 }
        file: { type: string, format: binary }

    Attachment:
      type: object
      required: [id, fileName, kind, mimeType, sizeBytes]
      properties:
        id: { type: string }
        fileName: { type: string }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        durationSec: { type: integer }
        fieldKey:
          { type: string, description: The field that holds the file. Absent for a file attached to a step. }

    WorkflowDefinition:
      type: object
      required: [id, version, name, applicationName, canStart]
      properties:
        id: { type: string }
        version: { type: integer }
        name: { type: string }
        applicationName: { type: string }
        description: { type: string }
        icon: { type: string }
        canStart: { type: boolean }
        scanPattern: { type: string }
        scanFieldKey: { type: string }
        form: { $ref: '#/components/schemas/Form' }

    WorkflowDefinitionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkflowDefinition' } }
        nextCursor: { type: [string, 'null'] }

    StepProgress:
      type: object
      required: [stepNumber, stepCount]
      properties:
        stepNumber: { type: integer, description: 'Position of the current or final step, from 1.' }
        stepCount: { type: integer, description: Steps on the expected route. }

    MoneyAmount:
      type: object
      required: [value, currency]
      properties:
        value: { type: number, format: double }
        currency: { type: string }

    Approval:
      description: "One member's part in a parallel step."
      type: object
      required: [person]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        pathName: { type: string, description: Absent until the member answers. }
        at: { type: string, format: date-time }

    TaskActions:
      type: object
      required: [canClaim, canRelease, canDelegate]
      properties:
        canClaim: { type: boolean }
        canRelease: { type: boolean }
        canDelegate: { type: boolean }

    Task:
      description: The properties from form on are the detail; all but approvals and lastEntry are then present.
      type: object
      required:
        [
          id,
          instanceId,
          definitionId,
          signature,
          title,
          workflowName,
          stepId,
          stepName,
          isOverdue,
          receivedAt,
          initiatorName,
        ]
      properties:
        id: { type: string }
        instanceId: { type: string }
        definitionId: { type: string }
        signature: { type: string }
        title: { type: string }
        workflowName: { type: string }
        stepId: { type: string }
        stepName: { type: string }
        icon: { type: string }
        dueAt: { type: string, format: date-time }
        isOverdue: { type: boolean }
        receivedAt: { type: string, format: date-time }
        initiatorName: { type: string }
        amount:
          {
            $ref: '#/components/schemas/MoneyAmount',
            description: "The first unrestricted currency value on the step's form.",
          }
        groupName: { type: string, description: Set for a task that is open to a group. }
        claimedBy: { $ref: '#/components/schemas/Person' }
        onBehalfOf:
          { $ref: '#/components/schemas/Person', description: The absent user whom the caller substitutes. }
        form: { $ref: '#/components/schemas/Form' }
        values: { $ref: '#/components/schemas/FieldValues' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        people:
          {
            type: array,
            items: { $ref: '#/components/schemas/Person' },
            description: The users that person fields name.,
          }
        startedAt: { type: string, format: date-time }
        progress: { $ref: '#/components/schemas/StepProgress' }
        actions: { $ref: '#/components/schemas/TaskActions' }
        approvals: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        lastEntry: { $ref: '#/components/schemas/StepEntry', description: The entry that led to this task. }

    TaskPage:
      type: object
      required: [items, nextCursor, totalCount, overdueCount, dueTodayCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: [string, 'null'] }
        totalCount:
          { type: integer, description: 'The counts cover the whole inbox, whatever the filter and query.' }
        overdueCount: { type: integer }
        dueTodayCount:
          {
            type: integer,
            description: Tasks that are not overdue and fall due before the day ends in timeZone.,
          }

    DelegationRequest:
      type: object
      additionalProperties: false
      required: [id, userId]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        userId: { type: string }
        note: { type: string, maxLength: 4000 }

    Submission:
      type: object
      additionalProperties: false
      required: [id, definitionId, pathId, values]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        definitionId: { type: string }
        taskId: { type: string }
        pathId: { type: string }
        values: { $ref: '#/components/schemas/FieldValues' }
        attachmentIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/ClientId' },
            description: Files attached to the step. Ids that an attachment field holds may be repeated here.,
          }
        comment: { type: string }
        reauthToken: { type: string }

    InstanceStatus:
      type: string
      enum: [Active, Completed, Rejected, Cancelled]

    SubmissionResult:
      type: object
      required: [instanceId, signature, status]
      properties:
        instanceId: { type: string }
        signature: { type: string }
        status: { $ref: '#/components/schemas/InstanceStatus' }

    ValueChange:
      type: object
      required: [key]
      properties:
        key: { type: string }
        from: { x-go-type: json.RawMessage }
        to: { x-go-type: json.RawMessage }

    StepEntry:
      description: Lists of instances leave out comment and changes.
      type: object
      required: [kind, stepId, stepName, actorName, pathName, at]
      properties:
        kind:
          { type: string, enum: [started, completed, delegated, reassigned, escalated, withdrawn, cancelled] }
        stepId: { type: string }
        stepName: { type: string }
        actorName: { type: string }
        pathName: { type: string, description: 'The chosen path, or the name of the action.' }
        at: { type: string, format: date-time }
        onBehalfOfName: { type: string }
        targetName: { type: string, description: 'Who received a delegated, reassigned or escalated task.' }
        comment: { type: string }
        confirmedBy: { type: string, enum: [biometric, signIn] }
        changes: { type: array, items: { $ref: '#/components/schemas/ValueChange' } }

    WorkflowInstance:
      type: object
      required:
        [
          id,
          definitionId,
          signature,
          title,
          workflowName,
          currentStep,
          status,
          startedAt,
          initiator,
          progress,
          history,
        ]
      properties:
        id: { type: string }
        definitionId: { type: string }
        signature: { type: string }
        title: { type: string }
        workflowName: { type: string }
        icon: { type: string }
        currentStep:
          {
            type: string,
            description: 'Name of the current step, or of the last one when the instance has ended.',
          }
        status: { $ref: '#/components/schemas/InstanceStatus' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        initiator: { $ref: '#/components/schemas/Person' }
        progress: { $ref: '#/components/schemas/StepProgress' }
        holderName: { type: string, description: The user or group that holds the current step. }
        taskId: { type: string, description: "The caller's open task." }
        history: { type: array, items: { $ref: '#/components/schemas/StepEntry' } }

    InstancePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WorkflowInstance' } }
        nextCursor: { type: [string, 'null'] }

    InstanceAssignee:
      type: object
      required: [taskId, kind, name, since]
      properties:
        taskId: { type: string }
        kind: { type: string, enum: [user, group] }
        name: { type: string }
        since: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
        claimedBy: { $ref: '#/components/schemas/Person' }

    InstanceComment:
      type: object
      required: [id, author, text, at]
      properties:
        id: { type: string }
        author: { $ref: '#/components/schemas/Person' }
        text: { type: string }
        at: { type: string, format: date-time }

    CommentRequest:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        text: { type: string, minLength: 1, maxLength: 4000 }

    TerminationRequest:
      type: object
      additionalProperties: false
      required: [id, reason]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        reason: { type: string, minLength: 1, maxLength: 4000 }

    ReassignmentRequest:
      type: object
      additionalProperties: false
      required: [id, taskId, userId, reason]
      properties:
        id: { $ref: '#/components/schemas/ClientId' }
        taskId: { type: string }
        userId: { type: string }
        reason: { type: string, minLength: 1, maxLength: 4000 }

    InstanceActions:
      type: object
      required: [canComment, canWithdraw, canCancel, canReassign, canStartAgain]
      properties:
        canComment: { type: boolean }
        canWithdraw: { type: boolean }
        canCancel: { type: boolean }
        canReassign: { type: boolean }
        canStartAgain: { type: boolean }

    DiagramNode:
      description: 'A step, or an end status.'
      type: object
      required: [id, name, state]
      properties:
        id: { type: string }
        name: { type: string }
        endStatus: { $ref: '#/components/schemas/InstanceStatus' }
        state: { type: string, enum: [visited, current, unvisited] }

    DiagramEdge:
      type: object
      required: [from, to, name, isTaken]
      properties:
        from: { type: string }
        to: { type: string }
        name: { type: string }
        isTaken: { type: boolean }

    WorkflowDiagram:
      type: object
      required: [nodes, edges]
      properties:
        nodes: { type: array, items: { $ref: '#/components/schemas/DiagramNode' } }
        edges: { type: array, items: { $ref: '#/components/schemas/DiagramEdge' } }

    InstanceDetail:
      allOf:
        - $ref: '#/components/schemas/WorkflowInstance'
        - $ref: '#/components/schemas/InstanceContent'

    InstanceContent:
      type: object
      required:
        [fields, values, people, attachments, assignees, approvals, comments, upcomingSteps, diagram, actions]
      properties:
        fields:
          {
            type: array,
            items: { $ref: '#/components/schemas/FormField' },
            description: 'The fields that the caller may view, all read-only.',
          }
        values: { $ref: '#/components/schemas/FieldValues' }
        people: { type: array, items: { $ref: '#/components/schemas/Person' } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        assignees: { type: array, items: { $ref: '#/components/schemas/InstanceAssignee' } }
        approvals: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        comments: { type: array, items: { $ref: '#/components/schemas/InstanceComment' } }
        upcomingSteps:
          {
            type: array,
            items: { type: string },
            description: Names of the steps expected after the current one.,
          }
        diagram: { $ref: '#/components/schemas/WorkflowDiagram' }
        actions: { $ref: '#/components/schemas/InstanceActions' }

    ReportSummary:
      type: object
      required: [id, name, workflowName, applicationName, hasChart]
      properties:
        id: { type: string }
        name: { type: string }
        workflowName: { type: string }
        applicationName: { type: string }
        icon: { type: string }
        hasChart: { type: boolean }

    ReportSummaryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportSummary' } }
        nextCursor: { type: [string, 'null'] }

    ReportColumn:
      description: A person cell holds a name; an attachment or table cell holds a count.
      type: object
      required: [key, label, type, isSortable]
      properties:
        key: { type: string }
        label: { type: string }
        type: { type: string, enum: [text, number, date, dateTime, boolean, status, location, count] }
        currency: { type: string }
        decimalPlaces: { type: integer }
        isSortable: { type: boolean }

    Report:
      type: object
      required: [id, name, columns, columnDetails, rows, page, pageSize, totalRows]
      properties:
        id: { type: string }
        name: { type: string }
        columns: { type: array, items: { type: string }, description: Column keys. }
        columnDetails: { type: array, items: { $ref: '#/components/schemas/ReportColumn' } }
        rows:
          {
            type: array,
            items: { $ref: '#/components/schemas/FieldValues' },
            description: 'Cells by column key, and instanceId.',
          }
        page: { type: integer }
        pageSize: { type: integer }
        totalRows: { type: integer }

    ChartGroup:
      type: object
      required: [label, value, rowCount]
      properties:
        label: { type: string }
        value: { type: number, format: double }
        rowCount: { type: integer }

    ReportChart:
      description: "Values are sums of the chart's field, or row counts when it has none."
      type: object
      required: [groupLabel, valueLabel, total, groups]
      properties:
        groupLabel: { type: string }
        valueLabel: { type: string }
        currency: { type: string }
        decimalPlaces: { type: integer }
        total: { type: number, format: double }
        groups: { type: array, items: { $ref: '#/components/schemas/ChartGroup' } }

    PushDevice:
      type: object
      additionalProperties: false
      required: [deviceId]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 128 }

    NotificationItem:
      type: object
      required: [id, kind, title, body, instanceId, createdAt, isRead]
      properties:
        id: { type: string }
        kind: { type: string, enum: [taskAssigned, taskDue, instanceEnded, commentAdded] }
        title: { type: string }
        body: { type: string }
        instanceId: { type: string }
        taskId: { type: string }
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }

    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NotificationItem' } }
        nextCursor: { type: [string, 'null'] }
        unreadCount: { type: integer }

    NotificationSelection:
      type: object
      additionalProperties: false
      properties:
        ids:
          {
            type: array,
            maxItems: 200,
            items: { type: string },
            description: 'Absent: every notification of the user.',
          }

    LiveAuthentication:
      type: object
      required: [type, accessToken]
      properties:
        type: { type: string, enum: [authenticate] }
        accessToken: { type: string }

    LiveEvent:
      description: 'ready follows authentication, and tells the client to catch up; heartbeat arrives every 25 seconds. Close code 4401 means that the token expired or the session ended.'
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, heartbeat, notification, instanceChanged] }
        notification: { $ref: '#/components/schemas/NotificationItem' }
        instanceId: { type: string }
