CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- An account is a client until it saves a profile as a freelancer or a studio.
    role text NOT NULL DEFAULT 'client' CHECK (role IN ('client', 'freelancer', 'studio')),
    name text NOT NULL DEFAULT '',
    phone text CONSTRAINT users_phone_unique UNIQUE,
    email text CONSTRAINT users_email_unique UNIQUE,
    logo_id uuid,
    bio text NOT NULL DEFAULT '',
    skills text[] NOT NULL DEFAULT '{}',
    -- One bit per CrewRole.
    role_mask integer NOT NULL DEFAULT 0,
    day_rate bigint CHECK (day_rate >= 0),

    -- country, time_zone and currency are copied from the city when the profile is saved.
    city_id text,
    country text NOT NULL DEFAULT 'PK',
    time_zone text NOT NULL DEFAULT 'Asia/Karachi',
    currency text NOT NULL DEFAULT 'PKR',
    -- The base location, rounded to 0.01 degrees: the device's if has_device_location, else the city centre.
    lat double precision NOT NULL DEFAULT 0,
    lng double precision NOT NULL DEFAULT 0,
    lat_band integer NOT NULL GENERATED ALWAYS AS (floor(lat * 50)::integer) STORED,
    has_device_location boolean NOT NULL DEFAULT false,

    crew_rating_sum integer NOT NULL DEFAULT 0,
    crew_rating_count integer NOT NULL DEFAULT 0,
    seller_rating_sum integer NOT NULL DEFAULT 0,
    seller_rating_count integer NOT NULL DEFAULT 0,
    id_status text NOT NULL DEFAULT 'none' CHECK (id_status IN ('none', 'pending', 'verified', 'rejected')),
    has_studio_badge boolean NOT NULL DEFAULT false,

    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'ur', 'hi')),
    theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    muted_notification_kinds text[] NOT NULL DEFAULT '{}',

    upi_id text,
    iban text,
    wallet_number text,
    account_title text,
    tax_number text,

    created_at timestamptz NOT NULL DEFAULT now(),
    suspended_at timestamptz,
    deleted_at timestamptz
);

CREATE TYPE user_summary AS (
    id uuid,
    name text,
    role text,
    logo_id uuid,
    city_id text,
    is_id_verified boolean,
    has_studio_badge boolean
);

-- Selects a UserSummary from a joined users row; NULL for an unmatched outer join. The planner inlines it.
CREATE FUNCTION to_user_summary(account users) RETURNS user_summary
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN account.id IS NOT NULL THEN ROW(
    account.id, account.name, account.role, account.logo_id, account.city_id,
    account.id_status = 'verified', account.has_studio_badge
)::user_summary END;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CONSTRAINT blocks_not_self CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

-- Whether either user has blocked the other. PL/pgSQL caches the plan between calls.
CREATE FUNCTION is_blocked(first_user_id uuid, second_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM blocks
        WHERE (blocker_id = first_user_id AND blocked_id = second_user_id)
           OR (blocker_id = second_user_id AND blocked_id = first_user_id)
    );
END $$;
