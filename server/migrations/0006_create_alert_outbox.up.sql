CREATE TABLE alert_outbox (
  id BIGINT NOT NULL AUTO_INCREMENT,
  booking_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- No foreign key: a subscription that is deleted at the same time must not fail or delay a booking.
  subscription_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  -- NULL until the first attempt, which is therefore due whatever an instance's clock says.
  next_attempt_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  KEY alert_outbox_next_attempt_at (next_attempt_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
