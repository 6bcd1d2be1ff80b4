CREATE TABLE accounts (
    id BIGINT NOT NULL AUTO_INCREMENT,
    key_hash BINARY(32) NOT NULL,
    created_at DATETIME(3) NOT NULL,
    PRIMARY KEY (id),
    UNIQUE KEY accounts_key_hash (key_hash)
) ENGINE = InnoDB;
