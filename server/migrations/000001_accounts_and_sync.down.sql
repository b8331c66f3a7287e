DROP TABLE tombstones, notes, segments, encounters, rate_limit_windows, sign_in_codes,
    sessions, account_deletions, users, deployment;
