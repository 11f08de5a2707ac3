export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push Changes */
        post: operations["push_changes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Changes */
        get: operations["pull_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Code
         * @description Sign in, creating the account and its team on first use.
         */
        post: operations["sign_in_with_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Password */
        post: operations["sign_in_with_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Renew Token
         * @description Renew the session for `teamId`. By default, keep the team if the user is still in it.
         */
        post: operations["renew_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change Password
         * @description Set or change the password, and sign out the other devices.
         */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sessions */
        get: operations["list_sessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/sessions/{session_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Session */
        delete: operations["revoke_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Account */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Company */
        put: operations["update_company"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/logo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace Logo */
        put: operations["replace_logo"];
        post?: never;
        /** Remove Logo */
        delete: operations["remove_logo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Invite Member
         * @description Invite an address. Inviting it again resends the mail.
         */
        post: operations["invite_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/invitations/{invitation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invitation */
        delete: operations["revoke_invitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/members/{membership_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Transfer Team */
        put: operations["transfer_team"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave Team */
        post: operations["leave_team"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/invitations/{invitation_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invitation
         * @description Join the inviting team, and return a token for it.
         */
        post: operations["accept_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/invitations/{invitation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline Invitation */
        delete: operations["decline_invitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{file_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Segment
         * @description Return one encrypted segment of a complete file, with the headers of its upload.
         */
        get: operations["download_segment"];
        /**
         * Upload Segment
         * @description Store one encrypted segment. The last one completes the file and sets `remoteKey`.
         */
        put: operations["upload_segment"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{file_id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Upload Status
         * @description Tell a device from which segment to resume.
         */
        get: operations["get_upload_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/voice": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Analyze Dictation */
        post: operations["analyze_dictation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Analyze Photo */
        post: operations["analyze_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Report
         * @description Propose the rooms, items, date, meters and keys of an earlier report. Nothing is stored.
         */
        post: operations["import_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/balance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Balance */
        get: operations["get_balance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/payment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Approve Payment
         * @description Approve the order against the team's balance. Issuing captures it.
         */
        post: operations["approve_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/snapshot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Snapshot
         * @description Return the content of a signed report.
         */
        get: operations["get_snapshot"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/issue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Issue Report
         * @description Capture the approved payment once and start building the PDF. Repeat it to poll.
         */
        post: operations["issue_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Succeeds while the process runs.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description Fails without PostgreSQL. Sync works without Redis, so its state is only reported.
         */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountProfile */
        AccountProfile: {
            /** Email */
            email: string;
            /** Fullname */
            fullName: string;
            /**
             * Language
             * @enum {string}
             */
            language: "fr" | "en";
            /** Haspassword */
            hasPassword: boolean;
            /** Teams */
            teams: components["schemas"]["TeamSummary"][];
            /** Invitations */
            invitations: components["schemas"]["InvitationSummary"][];
        };
        /** Annotation */
        Annotation: {
            /**
             * Shape
             * @enum {string}
             */
            shape: "arrow" | "rectangle" | "ellipse" | "text" | "freehand";
            /** Points */
            points: components["schemas"]["AnnotationPoint"][];
            /** Colour */
            colour: string;
            /** Text */
            text: string | null;
        };
        /**
         * AnnotationPoint
         * @description A position in image pixels.
         */
        AnnotationPoint: {
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** Balance */
        Balance: {
            /** Balancecents */
            balanceCents: number;
            /** Pricecents */
            priceCents: number;
            /**
             * Currency
             * @default EUR
             * @constant
             */
            currency: "EUR";
            /** Paymentinstructions */
            paymentInstructions: string;
            /** Paymentreference */
            paymentReference: string;
            /** Entries */
            entries: components["schemas"]["LedgerEntryFields"][];
        };
        /** ChangePage */
        ChangePage: {
            /** Changes */
            changes: (components["schemas"]["TeamChange"] | components["schemas"]["MembershipChange"] | components["schemas"]["PropertyChange"] | components["schemas"]["ContactChange"] | components["schemas"]["RoomTemplateChange"] | components["schemas"]["ReportChange"] | components["schemas"]["ReportPartyChange"] | components["schemas"]["RoomChange"] | components["schemas"]["ItemChange"] | components["schemas"]["MeterReadingChange"] | components["schemas"]["KeyEntryChange"] | components["schemas"]["MediaChange"] | components["schemas"]["SnapshotChange"] | components["schemas"]["SignatureChange"] | components["schemas"]["PaymentChange"] | components["schemas"]["IssuedDocumentChange"])[];
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
            /** Remainingcount */
            remainingCount: number;
            /** Syncepoch */
            syncEpoch: string;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Language
             * @default fr
             * @enum {string}
             */
            language: "fr" | "en";
        };
        /** CodeSignIn */
        CodeSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Language
             * @default fr
             * @enum {string}
             */
            language: "fr" | "en";
            /** Code */
            code: string;
            /** Password */
            password?: string | null;
            /**
             * Devicename
             * @default
             */
            deviceName: string;
        };
        /** CompanyDetails */
        CompanyDetails: {
            /** Name */
            name: string;
            /** Address */
            address: string;
        };
        /** ContactChange */
        ContactChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "contact";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["ContactPayload"];
        };
        /** ContactPayload */
        ContactPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /** Fullname */
            fullName: string;
            /**
             * Role
             * @enum {string}
             */
            role: "tenant" | "landlord" | "agent" | "other";
            /** Iscompany */
            isCompany: boolean;
            /** Email */
            email: string | null;
            /** Phone */
            phone: string | null;
            /** Address */
            address: string | null;
        };
        /** DeletionRequest */
        DeletionRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** DeviceSessionSummary */
        DeviceSessionSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Devicename */
            deviceName: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Renewedat
             * Format: date-time
             */
            renewedAt: string;
            /** Iscurrent */
            isCurrent: boolean;
        };
        /** DictationRequest */
        DictationRequest: {
            /** Transcript */
            transcript: string;
            /**
             * Language
             * @enum {string}
             */
            language: "fr" | "en";
        };
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** FieldConflict */
        FieldConflict: {
            /** Opid */
            opId: string;
            /**
             * Entity
             * @enum {string}
             */
            entity: "team" | "membership" | "property" | "contact" | "room_template" | "report" | "report_party" | "room" | "item" | "meter_reading" | "key_entry" | "media" | "snapshot" | "signature" | "payment" | "issued_document";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Field */
            field: string;
            /** Localvalue */
            localValue: unknown;
            /** Remotevalue */
            remoteValue: unknown;
        };
        /** ImportedItem */
        ImportedItem: {
            /** Name */
            name: string;
            /** Quantity */
            quantity: number;
            /**
             * Condition
             * @enum {string}
             */
            condition: "new" | "good" | "fair" | "poor" | "broken";
            /** Conditionassessed */
            conditionAssessed: boolean;
            /** Description */
            description: string;
            /** Confidence */
            confidence: number;
            /** Catalogkey */
            catalogKey: string | null;
            /**
             * Category
             * @default equipment
             * @enum {string}
             */
            category: "floor" | "walls" | "ceiling" | "equipment" | "furniture";
            /**
             * Materials
             * @default []
             */
            materials: string[];
            /**
             * Defects
             * @default []
             */
            defects: string[];
            /** Cleanliness */
            cleanliness: ("clean" | "to_clean") | null;
            /** Workingorder */
            workingOrder: ("working" | "not_working" | "not_tested" | "not_testable") | null;
            /**
             * Isblank
             * @default false
             */
            isBlank: boolean;
        };
        /** ImportedKey */
        ImportedKey: {
            /** Label */
            label: string;
            /**
             * Purpose
             * @default
             */
            purpose: string;
            /** Count */
            count: number;
        };
        /** ImportedMeter */
        ImportedMeter: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "electricity" | "gas" | "water_cold" | "water_hot" | "heat";
            /**
             * Status
             * @default read
             * @enum {string}
             */
            status: "read" | "none" | "inaccessible";
            /** Value */
            value: number | null;
            /** Offpeakvalue */
            offPeakValue: number | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /**
             * Meternumber
             * @default
             */
            meterNumber: string;
            /**
             * Location
             * @default
             */
            location: string;
        };
        /** ImportedReport */
        ImportedReport: {
            /**
             * Rooms
             * @default []
             */
            rooms: components["schemas"]["ImportedRoom"][];
            /** Inspectiondate */
            inspectionDate: string | null;
            /**
             * Meters
             * @default []
             */
            meters: components["schemas"]["ImportedMeter"][];
            /**
             * Keys
             * @default []
             */
            keys: components["schemas"]["ImportedKey"][];
            /**
             * Isexact
             * @default false
             */
            isExact: boolean;
        };
        /** ImportedRoom */
        ImportedRoom: {
            /** Name */
            name: string;
            /** Roomtype */
            roomType: string;
            /** Items */
            items: components["schemas"]["ImportedItem"][];
        };
        /** InvitationRequest */
        InvitationRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** InvitationSummary */
        InvitationSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Teamname */
            teamName: string;
            /** Ownername */
            ownerName: string;
        };
        /** IssuedDocumentChange */
        IssuedDocumentChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "issued_document";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["IssuedDocumentPayload"];
        };
        /** IssuedDocumentFields */
        IssuedDocumentFields: {
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Pdfkey */
            pdfKey: string;
            /** Sha256 */
            sha256: string;
            /** Timestamptoken */
            timestampToken: string;
            /**
             * Timestamplevel
             * @enum {string}
             */
            timestampLevel: "qualified" | "standard" | "test";
            /**
             * Issuedat
             * Format: date-time
             */
            issuedAt: string;
            /**
             * Retainuntil
             * Format: date
             */
            retainUntil: string;
            /** Pagecount */
            pageCount: number;
            /** Photocount */
            photoCount: number;
            /** Bytecount */
            byteCount: number;
            /** Recipientcount */
            recipientCount: number;
        };
        /** IssuedDocumentPayload */
        IssuedDocumentPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Pdfkey */
            pdfKey: string;
            /** Sha256 */
            sha256: string;
            /** Timestamptoken */
            timestampToken: string;
            /**
             * Timestamplevel
             * @enum {string}
             */
            timestampLevel: "qualified" | "standard" | "test";
            /**
             * Issuedat
             * Format: date-time
             */
            issuedAt: string;
            /**
             * Retainuntil
             * Format: date
             */
            retainUntil: string;
            /** Pagecount */
            pageCount: number;
            /** Photocount */
            photoCount: number;
            /** Bytecount */
            byteCount: number;
            /** Recipientcount */
            recipientCount: number;
        };
        /** IssuingStatus */
        IssuingStatus: {
            /**
             * Status
             * @enum {string}
             */
            status: "paid" | "issued";
            document: components["schemas"]["IssuedDocumentFields"] | null;
        };
        /** ItemChange */
        ItemChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "item";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["ItemPayload"];
        };
        /** ItemPayload */
        ItemPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Roomid
             * Format: uuid
             */
            roomId: string;
            /** Name */
            name: string;
            /** Catalogkey */
            catalogKey: string | null;
            /**
             * Category
             * @enum {string}
             */
            category: "floor" | "walls" | "ceiling" | "equipment" | "furniture";
            /** Order */
            order: number;
            /** Quantity */
            quantity: number;
            /** Condition */
            condition: ("new" | "good" | "fair" | "poor" | "broken") | null;
            /** Description */
            description: string;
            /** Materials */
            materials: string[];
            /** Defects */
            defects: string[];
            /** Cleanliness */
            cleanliness: ("clean" | "to_clean") | null;
            /** Workingorder */
            workingOrder: ("working" | "not_working" | "not_tested" | "not_testable") | null;
            /**
             * Source
             * @enum {string}
             */
            source: "manual" | "ai_photo" | "ai_voice" | "import";
            /** Aiconfidence */
            aiConfidence: number | null;
            /** Accepted */
            accepted: boolean;
            /** Previousitemid */
            previousItemId: string | null;
            moveIn: components["schemas"]["MoveInState"] | null;
            /** Ismissing */
            isMissing: boolean;
        };
        /** ItemProposal */
        ItemProposal: {
            /** Name */
            name: string;
            /** Quantity */
            quantity: number;
            /**
             * Condition
             * @enum {string}
             */
            condition: "new" | "good" | "fair" | "poor" | "broken";
            /** Conditionassessed */
            conditionAssessed: boolean;
            /** Description */
            description: string;
            /** Confidence */
            confidence: number;
        };
        /** ItemProposals */
        ItemProposals: {
            /** Items */
            items: components["schemas"]["ItemProposal"][];
        };
        /** KeyEntryChange */
        KeyEntryChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "key_entry";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["KeyEntryPayload"];
        };
        /** KeyEntryPayload */
        KeyEntryPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Label */
            label: string;
            /** Purpose */
            purpose: string;
            /** Order */
            order: number;
            /** Count */
            count: number;
            /** Previouscount */
            previousCount: number | null;
        };
        /** LedgerEntryFields */
        LedgerEntryFields: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "opening" | "credit" | "charge" | "refund";
            /** Amountcents */
            amountCents: number;
            /** Reportid */
            reportId: string | null;
            /**
             * Note
             * @default
             */
            note: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * MalformedOp
         * @description An op that is not a `SyncOp`. It is rejected without failing the request.
         */
        MalformedOp: {
            /** Id */
            id: string;
        };
        /** MediaChange */
        MediaChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "media";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["MediaPayload"];
        };
        /** MediaPayload */
        MediaPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Roomid */
            roomId: string | null;
            /** Itemid */
            itemId: string | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "photo" | "video";
            /** Annotations */
            annotations: components["schemas"]["Annotation"][];
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Bytecount */
            byteCount: number;
            /** Mimetype */
            mimeType: string;
            /** Durationseconds */
            durationSeconds: number | null;
            /** Digests */
            digests: string[];
            /** Thumbnailfileid */
            thumbnailFileId: string | null;
            /** Thumbnailsha256 */
            thumbnailSha256: string | null;
            /** Remotekey */
            remoteKey: string | null;
        };
        /** MembershipChange */
        MembershipChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "membership";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["MembershipPayload"];
        };
        /** MembershipPayload */
        MembershipPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /** Userid */
            userId: string | null;
            /** Email */
            email: string;
            /** Fullname */
            fullName: string;
            /**
             * Role
             * @enum {string}
             */
            role: "owner" | "member";
            /**
             * Status
             * @enum {string}
             */
            status: "invited" | "active";
        };
        /** MeterReadingChange */
        MeterReadingChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "meter_reading";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["MeterReadingPayload"];
        };
        /** MeterReadingPayload */
        MeterReadingPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "electricity" | "gas" | "water_cold" | "water_hot" | "heat";
            /** Order */
            order: number;
            /** Status */
            status: ("read" | "none" | "inaccessible") | null;
            /**
             * Tariff
             * @enum {string}
             */
            tariff: "base" | "peak_off_peak";
            /** Value */
            value: number | null;
            /** Offpeakvalue */
            offPeakValue: number | null;
            /** Unit */
            unit: string;
            /** Meternumber */
            meterNumber: string;
            /** Location */
            location: string;
            /** Mediaid */
            mediaId: string | null;
            /** Previousvalue */
            previousValue: number | null;
            /** Previousoffpeakvalue */
            previousOffPeakValue: number | null;
        };
        /**
         * MoveInState
         * @description An item as the move-in report recorded it.
         */
        MoveInState: {
            /** Condition */
            condition: ("new" | "good" | "fair" | "poor" | "broken") | null;
            /**
             * Quantity
             * @default 1
             */
            quantity: number;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Materials
             * @default []
             */
            materials: string[];
            /**
             * Defects
             * @default []
             */
            defects: string[];
            /** Cleanliness */
            cleanliness: ("clean" | "to_clean") | null;
            /** Workingorder */
            workingOrder: ("working" | "not_working" | "not_tested" | "not_testable") | null;
            /**
             * Mediaids
             * @default []
             */
            mediaIds: string[];
        };
        /** OwnershipTransfer */
        OwnershipTransfer: {
            /**
             * Membershipid
             * Format: uuid
             */
            membershipId: string;
        };
        /** PasswordSignIn */
        PasswordSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /**
             * Devicename
             * @default
             */
            deviceName: string;
        };
        /** PasswordUpdate */
        PasswordUpdate: {
            /**
             * Currentpassword
             * @default
             */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PaymentChange */
        PaymentChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "payment";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["PaymentPayload"];
        };
        /** PaymentFields */
        PaymentFields: {
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Snapshotsha256 */
            snapshotSha256: string;
            /** Providerorderid */
            providerOrderId: string;
            /** Amountcents */
            amountCents: number;
            /**
             * Currency
             * @default EUR
             * @constant
             */
            currency: "EUR";
            /**
             * Status
             * @default created
             * @enum {string}
             */
            status: "created" | "approved" | "captured" | "failed";
        };
        /** PaymentOrder */
        PaymentOrder: {
            /** Snapshotsha256 */
            snapshotSha256: string;
        };
        /** PaymentPayload */
        PaymentPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Snapshotsha256 */
            snapshotSha256: string;
            /** Providerorderid */
            providerOrderId: string;
            /** Amountcents */
            amountCents: number;
            /**
             * Currency
             * @constant
             */
            currency: "EUR";
            /**
             * Status
             * @enum {string}
             */
            status: "created" | "approved" | "captured" | "failed";
        };
        /** ProfileUpdate */
        ProfileUpdate: {
            /** Fullname */
            fullName?: string | null;
            /** Language */
            language?: ("fr" | "en") | null;
        };
        /** PropertyChange */
        PropertyChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "property";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["PropertyPayload"];
        };
        /** PropertyPayload */
        PropertyPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /** Addressline1 */
            addressLine1: string;
            /** Addressline2 */
            addressLine2: string | null;
            /** Postcode */
            postcode: string;
            /** City */
            city: string;
            /**
             * Type
             * @enum {string}
             */
            type: "flat" | "house" | "other";
            /** Surfacem2 */
            surfaceM2: number | null;
            /** Roomcount */
            roomCount: number | null;
            /** Isfurnished */
            isFurnished: boolean;
            /** Floornumber */
            floorNumber: string | null;
            /** Doornumber */
            doorNumber: string | null;
            /** Heatingmode */
            heatingMode: ("individual" | "collective") | null;
            /** Heatingenergy */
            heatingEnergy: ("electricity" | "gas" | "oil" | "wood" | "heat_pump" | "district" | "other") | null;
            /** Hotwatermode */
            hotWaterMode: ("individual" | "collective") | null;
            /** Hotwaterenergy */
            hotWaterEnergy: ("electricity" | "gas" | "oil" | "wood" | "heat_pump" | "district" | "other") | null;
            /** Notes */
            notes: string | null;
        };
        /** Readiness */
        Readiness: {
            /** Isredisavailable */
            isRedisAvailable: boolean;
        };
        /** RejectedOp */
        RejectedOp: {
            /** Opid */
            opId: string;
            /** Status */
            status: number;
            /** Code */
            code: string;
        };
        /** ReportChange */
        ReportChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "report";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["ReportPayload"];
        };
        /** ReportPartyChange */
        ReportPartyChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "report_party";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["ReportPartyPayload"];
        };
        /** ReportPartyPayload */
        ReportPartyPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /**
             * Contactid
             * Format: uuid
             */
            contactId: string;
            /**
             * Role
             * @enum {string}
             */
            role: "tenant" | "landlord" | "representative";
            /** Order */
            order: number;
            /** Representedpartyid */
            representedPartyId: string | null;
            /** Forwardingaddress */
            forwardingAddress: string | null;
            /** Isforwardingaddresswithheld */
            isForwardingAddressWithheld: boolean;
        };
        /** ReportPayload */
        ReportPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            /**
             * Type
             * @enum {string}
             */
            type: "move_in" | "move_out";
            /**
             * Status
             * @enum {string}
             */
            status: "draft" | "ready" | "signed" | "paid" | "issued";
            /** Previousreportid */
            previousReportId: string | null;
            /**
             * Inspectedat
             * Format: date-time
             */
            inspectedAt: string;
            /**
             * Language
             * @enum {string}
             */
            language: "fr" | "en";
            /** Generalremarks */
            generalRemarks: string;
            /** Smokedetectorstatus */
            smokeDetectorStatus: ("working" | "not_working" | "not_tested" | "absent") | null;
            /** Moveinreportdate */
            moveInReportDate: string | null;
            /** Hasnomoveinreport */
            hasNoMoveInReport: boolean;
            /** Snapshotid */
            snapshotId: string | null;
        };
        /** ReportSnapshot */
        ReportSnapshot: {
            /**
             * Schemaversion
             * @constant
             */
            schemaVersion: 1;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /**
             * Language
             * @enum {string}
             */
            language: "fr" | "en";
            /**
             * Type
             * @enum {string}
             */
            type: "move_in" | "move_out";
            /** Ismoveout */
            isMoveOut: boolean;
            /** Titletext */
            titleText: string;
            /** Referencetext */
            referenceText: string;
            /**
             * Inspectedat
             * Format: date-time
             */
            inspectedAt: string;
            /** Inspectedattext */
            inspectedAtText: string;
            /** Previousreportid */
            previousReportId: string | null;
            /** Moveinreportdate */
            moveInReportDate: string | null;
            /** Hasnomoveinreport */
            hasNoMoveInReport: boolean;
            /** Moveinreporttext */
            moveInReportText: string;
            /** Smokedetectorstatus */
            smokeDetectorStatus: ("working" | "not_working" | "not_tested" | "absent") | null;
            /** Smokedetectortext */
            smokeDetectorText: string;
            team: components["schemas"]["SnapshotTeam"];
            property: components["schemas"]["SnapshotProperty"];
            /** Parties */
            parties: components["schemas"]["SnapshotParty"][];
            /** Meters */
            meters: components["schemas"]["SnapshotMeter"][];
            /** Metermedia */
            meterMedia: components["schemas"]["SnapshotMedia"][];
            /** Keyentries */
            keyEntries: components["schemas"]["SnapshotKeyEntry"][];
            /** Rooms */
            rooms: components["schemas"]["SnapshotRoom"][];
            /** Generalremarks */
            generalRemarks: string;
            /** Generalmedia */
            generalMedia: components["schemas"]["SnapshotMedia"][];
            /** Notices */
            notices: components["schemas"]["SnapshotFact"][];
            totals: components["schemas"]["SnapshotTotals"];
        };
        /** RoomChange */
        RoomChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "room";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["RoomPayload"];
        };
        /** RoomPayload */
        RoomPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Name */
            name: string;
            /** Roomtype */
            roomType: string;
            /** Order */
            order: number;
            /** Previousroomid */
            previousRoomId: string | null;
            /** Moveinmediaids */
            moveInMediaIds: string[];
        };
        /** RoomTemplateChange */
        RoomTemplateChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "room_template";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["RoomTemplatePayload"];
        };
        /** RoomTemplatePayload */
        RoomTemplatePayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /** Name */
            name: string;
            /** Roomtype */
            roomType: string;
            /** Defaultitems */
            defaultItems: string[];
        };
        /** SessionGrant */
        SessionGrant: {
            /** Token */
            token: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
        };
        /** SignatureChange */
        SignatureChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "signature";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["SignaturePayload"];
        };
        /** SignaturePayload */
        SignaturePayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /**
             * Snapshotid
             * Format: uuid
             */
            snapshotId: string;
            /** Snapshotsha256 */
            snapshotSha256: string;
            /**
             * Partyid
             * Format: uuid
             */
            partyId: string;
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "signed" | "refused";
            /** Signername */
            signerName: string;
            /** Signercapacity */
            signerCapacity: string;
            /** Signeremail */
            signerEmail: string | null;
            /** Signercomment */
            signerComment: string;
            /** Consenttext */
            consentText: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            /** Timezone */
            timeZone: string;
            /** Imagefileid */
            imageFileId: string | null;
            /** Imagesha256 */
            imageSha256: string | null;
        };
        /**
         * SnapshotAnnotation
         * @description An annotation and its drawing, in image pixels.
         */
        SnapshotAnnotation: {
            /**
             * Shape
             * @enum {string}
             */
            shape: "arrow" | "rectangle" | "ellipse" | "text" | "freehand";
            /** Points */
            points: components["schemas"]["AnnotationPoint"][];
            /** Text */
            text: string | null;
            /** Colour */
            colour: string;
            /** Path */
            path: string;
            /** Strokewidth */
            strokeWidth: number;
            label: components["schemas"]["SnapshotAnnotationLabel"] | null;
        };
        /** SnapshotAnnotationLabel */
        SnapshotAnnotationLabel: {
            /** X */
            x: number;
            /** Y */
            y: number;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Cornerradius */
            cornerRadius: number;
            /** Fontsize */
            fontSize: number;
            /** Textcolour */
            textColour: string;
            /** Lines */
            lines: components["schemas"]["SnapshotLabelLine"][];
        };
        /** SnapshotChange */
        SnapshotChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "snapshot";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["SnapshotPayload"];
        };
        /** SnapshotConditionCount */
        SnapshotConditionCount: {
            /**
             * Condition
             * @enum {string}
             */
            condition: "new" | "good" | "fair" | "poor" | "broken";
            /** Conditiontext */
            conditionText: string;
            /** Itemcount */
            itemCount: number;
        };
        /** SnapshotFact */
        SnapshotFact: {
            /** Label */
            label: string;
            /** Text */
            text: string;
        };
        /** SnapshotFile */
        SnapshotFile: {
            /**
             * Fileid
             * Format: uuid
             */
            fileId: string;
            /** Sha256 */
            sha256: string;
        };
        /** SnapshotItem */
        SnapshotItem: {
            /** Condition */
            condition: ("new" | "good" | "fair" | "poor" | "broken") | null;
            /** Conditiontext */
            conditionText: string;
            /** Quantity */
            quantity: number;
            /** Description */
            description: string;
            /** Materials */
            materials: string[];
            /** Defects */
            defects: string[];
            /** Cleanliness */
            cleanliness: ("clean" | "to_clean") | null;
            /** Workingorder */
            workingOrder: ("working" | "not_working" | "not_tested" | "not_testable") | null;
            /** Detailstext */
            detailsText: string;
            /** Defectstext */
            defectsText: string;
            /** Medianumberstext */
            mediaNumbersText: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Roomname */
            roomName: string;
            /** Catalogkey */
            catalogKey: string | null;
            /**
             * Category
             * @enum {string}
             */
            category: "floor" | "walls" | "ceiling" | "equipment" | "furniture";
            /** Previousitemid */
            previousItemId: string | null;
            moveIn: components["schemas"]["SnapshotItemState"] | null;
            /** Ismissing */
            isMissing: boolean;
            /** Ischanged */
            isChanged: boolean;
            /** Isflagged */
            isFlagged: boolean;
        };
        /** SnapshotItemState */
        SnapshotItemState: {
            /** Condition */
            condition: ("new" | "good" | "fair" | "poor" | "broken") | null;
            /** Conditiontext */
            conditionText: string;
            /** Quantity */
            quantity: number;
            /** Description */
            description: string;
            /** Materials */
            materials: string[];
            /** Defects */
            defects: string[];
            /** Cleanliness */
            cleanliness: ("clean" | "to_clean") | null;
            /** Workingorder */
            workingOrder: ("working" | "not_working" | "not_tested" | "not_testable") | null;
            /** Detailstext */
            detailsText: string;
            /** Defectstext */
            defectsText: string;
            /** Medianumberstext */
            mediaNumbersText: string;
        };
        /** SnapshotKeyEntry */
        SnapshotKeyEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Label */
            label: string;
            /** Purpose */
            purpose: string;
            /** Count */
            count: number;
            /** Previouscount */
            previousCount: number | null;
            /** Previouscounttext */
            previousCountText: string;
            /** Ischanged */
            isChanged: boolean;
        };
        /**
         * SnapshotLabelLine
         * @description `x` is the centre of the line and `y` its baseline.
         */
        SnapshotLabelLine: {
            /** Text */
            text: string;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** SnapshotMedia */
        SnapshotMedia: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "photo" | "video";
            /** Isvideo */
            isVideo: boolean;
            /** Isfrommovein */
            isFromMoveIn: boolean;
            /** Number */
            number: number;
            /** Itemid */
            itemId: string | null;
            /** Captiontext */
            captionText: string;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Capturedattext */
            capturedAtText: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Bytecount */
            byteCount: number;
            /** Mimetype */
            mimeType: string;
            /** Digests */
            digests: string[];
            thumbnail: components["schemas"]["SnapshotFile"] | null;
            /** Annotations */
            annotations: components["schemas"]["SnapshotAnnotation"][];
        };
        /** SnapshotMeter */
        SnapshotMeter: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "electricity" | "gas" | "water_cold" | "water_hot" | "heat";
            /** Kindtext */
            kindText: string;
            /** Status */
            status: ("read" | "none" | "inaccessible") | null;
            /**
             * Tariff
             * @enum {string}
             */
            tariff: "base" | "peak_off_peak";
            /** Value */
            value: number | null;
            /** Offpeakvalue */
            offPeakValue: number | null;
            /** Previousvalue */
            previousValue: number | null;
            /** Previousoffpeakvalue */
            previousOffPeakValue: number | null;
            /** Unit */
            unit: string;
            /** Meternumber */
            meterNumber: string;
            /** Location */
            location: string;
            /** Mediaid */
            mediaId: string | null;
            /** Medianumberstext */
            mediaNumbersText: string;
            /** Indexes */
            indexes: components["schemas"]["SnapshotMeterIndex"][];
        };
        /** SnapshotMeterIndex */
        SnapshotMeterIndex: {
            /** Tarifftext */
            tariffText: string;
            /** Valuetext */
            valueText: string;
            /** Previousvaluetext */
            previousValueText: string;
            /** Consumptiontext */
            consumptionText: string;
        };
        /** SnapshotParty */
        SnapshotParty: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Contactid
             * Format: uuid
             */
            contactId: string;
            /**
             * Role
             * @enum {string}
             */
            role: "tenant" | "landlord" | "representative";
            /** Roletext */
            roleText: string;
            /** Fullname */
            fullName: string;
            /** Iscompany */
            isCompany: boolean;
            /** Address */
            address: string | null;
            /** Email */
            email: string | null;
            /** Phone */
            phone: string | null;
            /** Representedpartyid */
            representedPartyId: string | null;
            /** Representationtext */
            representationText: string;
            /** Forwardingaddress */
            forwardingAddress: string | null;
            /** Isforwardingaddresswithheld */
            isForwardingAddressWithheld: boolean;
            /** Forwardingaddresstext */
            forwardingAddressText: string;
        };
        /** SnapshotPayload */
        SnapshotPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /**
             * Reportid
             * Format: uuid
             */
            reportId: string;
            /** Content */
            content: string;
            /** Sha256 */
            sha256: string;
        };
        /** SnapshotProperty */
        SnapshotProperty: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Addressline1 */
            addressLine1: string;
            /** Addressline2 */
            addressLine2: string | null;
            /** Postcode */
            postcode: string;
            /** City */
            city: string;
            /**
             * Type
             * @enum {string}
             */
            type: "flat" | "house" | "other";
            /** Surfacem2 */
            surfaceM2: number | null;
            /** Roomcount */
            roomCount: number | null;
            /** Isfurnished */
            isFurnished: boolean;
            /** Floornumber */
            floorNumber: string | null;
            /** Doornumber */
            doorNumber: string | null;
            /** Heatingmode */
            heatingMode: ("individual" | "collective") | null;
            /** Heatingenergy */
            heatingEnergy: ("electricity" | "gas" | "oil" | "wood" | "heat_pump" | "district" | "other") | null;
            /** Hotwatermode */
            hotWaterMode: ("individual" | "collective") | null;
            /** Hotwaterenergy */
            hotWaterEnergy: ("electricity" | "gas" | "oil" | "wood" | "heat_pump" | "district" | "other") | null;
            /** Summarytext */
            summaryText: string;
            /** Facts */
            facts: components["schemas"]["SnapshotFact"][];
        };
        /** SnapshotRoom */
        SnapshotRoom: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Roomtype */
            roomType: string;
            /** Previousroomid */
            previousRoomId: string | null;
            /** Items */
            items: components["schemas"]["SnapshotItem"][];
            /** Media */
            media: components["schemas"]["SnapshotMedia"][];
        };
        /** SnapshotTeam */
        SnapshotTeam: {
            /** Name */
            name: string;
            /** Address */
            address: string;
            logo: components["schemas"]["SnapshotFile"] | null;
        };
        /** SnapshotTotals */
        SnapshotTotals: {
            /** Roomcount */
            roomCount: number;
            /** Itemcount */
            itemCount: number;
            /** Mediacount */
            mediaCount: number;
            /** Flaggedcount */
            flaggedCount: number;
            /** Conditions */
            conditions: components["schemas"]["SnapshotConditionCount"][];
        };
        /** SyncOp */
        SyncOp: {
            /** Id */
            id: string;
            /**
             * Entity
             * @enum {string}
             */
            entity: "team" | "membership" | "property" | "contact" | "room_template" | "report" | "report_party" | "room" | "item" | "meter_reading" | "key_entry" | "media" | "snapshot" | "signature" | "payment" | "issued_document";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /**
             * Op
             * @enum {string}
             */
            op: "upsert" | "delete" | "restore";
            /** Payload */
            payload?: {
                [key: string]: unknown;
            } | null;
            /** Basepayload */
            basePayload?: {
                [key: string]: unknown;
            } | null;
            /**
             * Baseversion
             * @default 0
             */
            baseVersion: number;
            /** Createdat */
            createdAt?: string | null;
        };
        /** SyncRequest */
        SyncRequest: {
            /** Ops */
            ops: (components["schemas"]["SyncOp"] | components["schemas"]["MalformedOp"])[];
            /** Deviceid */
            deviceId?: string | null;
            /** Syncepoch */
            syncEpoch?: string | null;
            /** Since */
            since?: number | null;
            /** Limit */
            limit?: number | null;
        };
        /** SyncResponse */
        SyncResponse: {
            /** Appliedids */
            appliedIds: string[];
            /** Conflicts */
            conflicts: components["schemas"]["FieldConflict"][];
            /** Rejected */
            rejected: components["schemas"]["RejectedOp"][];
            /** Cursor */
            cursor: number;
            /** Syncepoch */
            syncEpoch: string;
            page: components["schemas"]["ChangePage"] | null;
        };
        /** TeamChange */
        TeamChange: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "team";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Version */
            version: number;
            /** Deleted */
            deleted: boolean;
            /** Deletionbasecursor */
            deletionBaseCursor: number | null;
            payload: components["schemas"]["TeamPayload"];
        };
        /** TeamPayload */
        TeamPayload: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Teamid
             * Format: uuid
             */
            teamId: string;
            /** Createdby */
            createdBy: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Version */
            version: number;
            /** Name */
            name: string;
            /** Address */
            address: string;
            /** Logofileid */
            logoFileId: string | null;
            /** Logosha256 */
            logoSha256: string | null;
        };
        /** TeamSummary */
        TeamSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Role
             * @enum {string}
             */
            role: "owner" | "member";
            /** Ownername */
            ownerName: string;
            /** Membercount */
            memberCount: number;
        };
        /** TokenRequest */
        TokenRequest: {
            /** Teamid */
            teamId?: string | null;
        };
        /** UploadStatus */
        UploadStatus: {
            /** Receivedsegmentcount */
            receivedSegmentCount: number;
            /** Remotekey */
            remoteKey: string | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    push_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    pull_changes: {
        parameters: {
            query?: {
                since?: number;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_with_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_with_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    renew_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceSessionSummary"][];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                session_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeletionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyDetails"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replace_logo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/png": string;
                "image/jpeg": string;
                "multipart/form-data": {
                    /** Format: binary */
                    file?: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    remove_logo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    invite_member: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membership_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    transfer_team: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OwnershipTransfer"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    leave_team: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    accept_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionGrant"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    decline_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_segment: {
        parameters: {
            query?: {
                segment?: number;
            };
            header?: never;
            path: {
                file_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_segment: {
        parameters: {
            query?: never;
            header: {
                "x-segment-index": number;
                "x-segment-count": number;
                "x-file-key": string;
                "x-file-type": "image/jpeg" | "image/png" | "video/mp4" | "video/quicktime" | "video/webm";
            };
            path: {
                file_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadStatus"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_upload_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadStatus"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    analyze_dictation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DictationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemProposals"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    analyze_photo: {
        parameters: {
            query: {
                language: "fr" | "en";
                roomType?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemProposals"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    import_report: {
        parameters: {
            query?: {
                language?: "fr" | "en";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/pdf": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportedReport"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_balance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Balance"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    approve_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaymentOrder"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentFields"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_snapshot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportSnapshot"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    issue_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuingStatus"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Readiness"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
