CREATE TABLE bookings (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  trip_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  slot_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  taxpayer_id CHAR(11) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('assigned', 'cancelled', 'replaced', 'completed') NOT NULL,
  -- A unique key admits any number of NULLs, so bookings_one_assigned limits only the assigned bookings of a trip.
  is_assigned TINYINT GENERATED ALWAYS AS (IF(status = 'assigned', 1, NULL)) STORED,
  position_mode ENUM('origin', 'en_route') NOT NULL,
  km_remaining INT NULL,
  plate VARCHAR(7) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  product VARCHAR(60) NOT NULL,
  carrier_name VARCHAR(120) NOT NULL,
  driver_name VARCHAR(80) NOT NULL,
  cancel_reason ENUM('mechanical_failure', 'weather', 'load_not_ready', 'wrong_booking', 'other') NULL,
  cancel_note VARCHAR(200) NULL,
  receipt_number CHAR(14) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_date DATE NOT NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY bookings_one_assigned (trip_id, is_assigned),
  UNIQUE KEY bookings_receipt_number (receipt_number),
  KEY bookings_history (taxpayer_id, created_at, id),
  -- With status in this index, each status change would check the foreign key and lock the slot.
  KEY bookings_slot_id (slot_id),
  CONSTRAINT bookings_trip FOREIGN KEY (trip_id) REFERENCES trips (id),
  CONSTRAINT bookings_slot FOREIGN KEY (slot_id) REFERENCES slots (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
