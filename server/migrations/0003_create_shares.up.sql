CREATE TABLE shares (
    code_hash BINARY(32) NOT NULL,
    account_id BIGINT NOT NULL,
    climb_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    file_name VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    size_bytes BIGINT NOT NULL,
    expires_at DATETIME(3) NOT NULL,
    PRIMARY KEY (code_hash),
    UNIQUE KEY shares_file_name (file_name),
    KEY shares_account_climb (account_id, climb_id),
    KEY shares_expires_at (expires_at),
    CONSTRAINT shares_account FOREIGN KEY (account_id) REFERENCES accounts (id)
) ENGINE = InnoDB;
