CREATE TABLE climbs (
    account_id BIGINT NOT NULL,
    climb_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    name VARCHAR(200) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
    created_at DATETIME(3) NOT NULL,
    revision INT NOT NULL,
    content_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    file_name VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    size_bytes BIGINT NOT NULL,
    PRIMARY KEY (account_id, climb_id),
    UNIQUE KEY climbs_file_name (file_name),
    CONSTRAINT climbs_account FOREIGN KEY (account_id) REFERENCES accounts (id)
) ENGINE = InnoDB;
