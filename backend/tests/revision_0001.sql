-- Rows in every table, as the first release stored them (pg_dump --data-only --inserts). Do not edit.
INSERT INTO users VALUES
	('01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', '2080-01-01 03:00:00+00', 'partner', 'active', NULL, NULL, 'Partner', '+6281100001001', NULL, NULL, NULL, 'en', 'default', NULL, true, NULL, DEFAULT),
	('01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '2080-01-01 03:00:00+00', 'courier', 'active', NULL, NULL, 'Courier', '+6281100001002', NULL, NULL, NULL, 'en', 'default', 'D 4821 ABK', true, NULL, DEFAULT),
	('01a2f9eb-b431-73fb-98e5-aff4cc28cfdf', '2080-01-01 03:00:00+00', 'operator', 'active', NULL, NULL, 'Operator', '+6281100001003', NULL, NULL, NULL, 'en', 'default', NULL, true, NULL, DEFAULT),
	('01a2f9eb-b407-73ec-a307-e1d023991c29', '2080-01-01 03:00:00+00', 'customer', 'active', NULL, NULL, 'Customer', '+6281100001000', 'rina@example.com', NULL, NULL, 'en', 'default', NULL, true, NULL, DEFAULT);
INSERT INTO addresses VALUES
	('01a2f9eb-b413-704f-9646-3b1bce10b8e8', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'Home', 'Jl. Uji km 2', -6.917986407274491, 107.6, 'Green gate');
INSERT INTO partners VALUES
	('01a2f9eb-b422-7605-a3d9-15ee124ca0eb', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'Dago Bersih', NULL, -6.9, 107.6, 1, 'Jl. Uji No. 1', '[{"opens": "00:00", "closes": "00:00", "weekday": 0}, {"opens": "00:00", "closes": "00:00", "weekday": 1}, {"opens": "00:00", "closes": "00:00", "weekday": 2}, {"opens": "00:00", "closes": "00:00", "weekday": 3}, {"opens": "00:00", "closes": "00:00", "weekday": 4}, {"opens": "00:00", "closes": "00:00", "weekday": 5}, {"opens": "00:00", "closes": "00:00", "weekday": 6}]', true, 5, 1);
INSERT INTO services VALUES
	('01a2f9eb-b427-720c-9f35-d1ec87bf0d49', '2080-01-01 03:00:00+00', '01a2f9eb-b422-7605-a3d9-15ee124ca0eb', 'wash_fold', false, 'kg', 7000, 24, true);
INSERT INTO orders VALUES
	('01a2f9eb-b449-7190-b88c-a47e79cc5d1e', '2080-01-01 03:00:00+00', 'LP-VFBS', 'completed', '2080-01-01 03:00:00+00', '2080-01-01 05:00:00+00', NULL, '01a2f9eb-b407-73ec-a307-e1d023991c29', '01a2f9eb-b422-7605-a3d9-15ee124ca0eb', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '01a2f9eb-b427-720c-9f35-d1ec87bf0d49', 'wash_fold', false, 'kg', 7000, 24, '01a2f9eb-b413-704f-9646-3b1bce10b8e8', 'Home', 'Jl. Uji km 2', 'Green gate', -6.917986407274491, 107.6, 'Coblong', 'Jl. Uji No. 1', -6.9, 107.6, 20, true, 40, 35000, 29400, 5000, 2000, 36400, 'not_required', 42, NULL, NULL, NULL, '/uploads/01a2f9eb-b51b-753d-84e7-e21439647fc9', '9429', 0, 5, '2080-01-01 03:00:00+00', NULL, '2080-01-01 03:00:00+00', '2080-01-01 03:00:00+00', '2080-01-02 03:00:00+00', '2080-01-01 03:00:00+00', '2080-01-01 03:00:00+00', '2080-01-01 03:00:00+00', NULL, NULL, NULL, NULL, NULL);
INSERT INTO audit_entries VALUES
	('01a2f9eb-b7a3-778b-8355-02d499392e14', '2080-01-01 03:00:00+00', '01a2f9eb-b431-73fb-98e5-aff4cc28cfdf', 'case_opened', '01a2f9eb-b407-73ec-a307-e1d023991c29', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL);
INSERT INTO auth_sessions VALUES
	('01a2f9eb-b40f-77db-b3d8-e1d14f44b1cf', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', '2080-03-31 03:00:00+00'),
	('01a2f9eb-b420-72cc-bdd1-6415dbee1a12', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', '2080-03-31 03:00:00+00'),
	('01a2f9eb-b42d-72d4-9b28-ffa4c85bc7af', '2080-01-01 03:00:00+00', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '2080-03-31 03:00:00+00'),
	('01a2f9eb-b433-72d3-b44f-b191cca0c014', '2080-01-01 03:00:00+00', '01a2f9eb-b431-73fb-98e5-aff4cc28cfdf', '2080-03-31 03:00:00+00');
INSERT INTO charges VALUES
	('01a2f9eb-b55f-7229-87d1-2e285f081d41', '2080-01-01 03:00:00+00', 'LPT-JVWKBXKH8G', '01a2f9eb-b407-73ec-a307-e1d023991c29', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 36400, 'succeeded', NULL, '2080-01-01 03:30:00+00', NULL);
INSERT INTO chat_messages VALUES
	('01a2f9eb-b631-708b-98ea-54ca7a8a36a5', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', '01a2f9eb-b407-73ec-a307-e1d023991c29', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', '1554a8f8-4b2c-4b5d-9011-f52035885968', 'Hello', NULL, NULL);
INSERT INTO complaints VALUES
	('01a2f9eb-b74a-7029-9114-d799263456d5', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'complaint', 'late', 'It came a day late', '{}', 'in_review', '01a2f9eb-b431-73fb-98e5-aff4cc28cfdf', '2080-01-01 03:00:00+00', NULL, NULL, NULL);
INSERT INTO courier_jobs VALUES
	('01a2f9eb-b4a2-74ce-be4c-95d0b37c4983', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'pickup', 'finished', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '2080-01-01 05:00:00+00', -6.9, 107.605),
	('01a2f9eb-b5c0-7485-b956-9e41cf87ec58', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'return', 'finished', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', '2080-01-01 03:00:00+00', -6.9, 107.6);
INSERT INTO idempotency_keys VALUES
	('01a2f9eb-b407-73ec-a307-e1d023991c29', 'topup-1', 'df4022de17a60b80d93e80057c75fb16f7d70ecdeb189f4a8486a7e71a668116', '01a2f9eb-b7ba-7216-884a-e5afe9eaa53f', '2080-01-01 03:00:00+00');
INSERT INTO notifications VALUES
	('01a2f9eb-b46f-77e2-9faa-0ddf99cf7131', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'order_requested', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 35000, "district": "Coblong"}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b4a1-727d-b4a5-591a5cbca556', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'order_accepted', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 35000}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b4f4-76ba-b2b0-04159f734012', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'courier_assigned', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 35000}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b540-701b-ae37-8076d5488ca4', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'payment_due', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b57a-70da-bfe5-71df19d23980', '2080-01-01 03:00:00+00', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'order_paid', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b596-7216-9a12-f87d5c6630ed', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'bag_received', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b596-7216-9a12-f87e09cb5e9f', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'order_at_partner', '{"code": "LP-VFBS", "shop": "Dago Bersih", "hours": 24, "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b5c0-7485-b956-9e4088307a2e', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'order_ready', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b5de-7551-b7a5-1a16dc9c2ae7', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'return_courier_assigned', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b5f2-74fd-af41-b95afb5f773b', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'order_out_for_delivery', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b609-75a7-af14-50c871faa3cd', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'order_delivered', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b609-75a7-af14-50c94d94030b', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'order_earned', '{"code": "LP-VFBS", "shop": "Dago Bersih", "total": 36400, "amount": 29400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b639-71e5-9333-06b92b1ef8c5', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'chat_message', '{"code": "LP-VFBS", "sender": "Customer", "preview": "Hello"}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, '01a2f9eb-b407-73ec-a307-e1d023991c29', false),
	('01a2f9eb-b73a-74d7-90f1-5da45c47f8e7', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'review_received', '{"code": "LP-VFBS", "shop": "Dago Bersih", "stars": 5, "total": 36400}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false),
	('01a2f9eb-b75e-7370-bf89-6b27657107b9', '2080-01-01 03:00:00+00', '01a2f9eb-b431-73fb-98e5-aff4cc28cfdf', 'case_filed.complaint', '{"code": "LP-VFBS"}', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, false);
INSERT INTO one_time_codes VALUES
	('01a2f9eb-b81e-74d5-974f-6268a479c55f', '2080-01-01 03:00:00+00', 'rina@example.com', '01a2f9eb-b407-73ec-a307-e1d023991c29', '$bcrypt-sha256$v=2,t=2b,r=4$PbLEXvmEwM4BPl1YfX9Zc.$yrhCHAjThMwogwZEIiIMxFIA6fpjCIG', 0, '2080-01-01 03:01:00+00', '2080-01-01 03:10:00+00');
INSERT INTO open_chats VALUES
	('01a2f9eb-b449-7190-b88c-a47e79cc5d1e');
INSERT INTO order_events VALUES
	('01a2f9eb-b46f-77e2-9faa-0ddebd9a5ecf', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'requested', 'requested', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'customer', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b4a1-727d-b4a5-5919e52f25d0', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'accepted', 'accepted', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'partner', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b4f0-77f1-aa95-e64b9da544b4', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'courier_assigned', 'courier_assigned', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b53f-71fe-b39d-3d82ab8152d1', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'weighed', 'picked_up', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, 42, NULL, NULL, '/uploads/01a2f9eb-b51b-753d-84e7-e21439647fc9', NULL),
	('01a2f9eb-b57a-70da-bfe5-71de1793c742', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'paid', 'picked_up', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'customer', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b593-7052-b29c-d950a90e827b', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'delivered_to_partner', 'at_partner', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b5ae-76ee-99c0-c964eff8cda1', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'washing_started', 'washing', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'partner', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b5c0-7485-b956-9e3f769f7472', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'ready', 'ready', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'partner', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b5dd-7005-9d8b-e67fc49c712d', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'courier_assigned', 'ready', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b5f1-7472-8656-78969aa2d831', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'collected', 'out_for_delivery', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b605-7177-a033-91b872563fd2', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'delivered', 'delivered', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'courier', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b647-7245-9159-5088c7981fbf', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'completed', 'completed', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'customer', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO payments VALUES
	('01a2f9eb-b46c-7717-a8eb-4df371aa43c2', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', 'paid', 0, 36400, 'LPT-JVWKBXKH8G', NULL, NULL, NULL, '2080-01-01 03:00:00+00', 0, 0);
INSERT INTO queue_items VALUES
	('01a2f9eb-b756-774c-b85d-2a50d5a2e793', '2080-01-01 03:00:00+00', 'complaint', '01a2f9eb-b74a-7029-9114-d799263456d5', '01a2f9eb-b407-73ec-a307-e1d023991c29', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', '2080-01-02 03:00:00+00', NULL, NULL, NULL, NULL),
	('01a2f9eb-b7c0-7654-b2e8-a754074374b4', '2080-01-01 03:00:00+00', 'topup', '01a2f9eb-b7ba-7216-884a-e5afe9eaa53f', '01a2f9eb-b407-73ec-a307-e1d023991c29', NULL, '2080-01-02 03:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO reviews VALUES
	('01a2f9eb-b72c-7732-9469-9abf589dad55', '2080-01-01 03:00:00+00', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', '01a2f9eb-b422-7605-a3d9-15ee124ca0eb', '01a2f9eb-b407-73ec-a307-e1d023991c29', 5, 'Wangi', NULL);
INSERT INTO uploads VALUES
	('01a2f9eb-b51b-753d-84e7-e21439647fc9', '2080-01-01 03:00:00+00', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb'),
	('01a2f9eb-b7da-74a2-b048-6de5b82793bb', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29');
INSERT INTO upload_attachments VALUES
	('01a2f9eb-b53f-71fe-b39d-3d81a04e7ffe', '2080-01-01 03:00:00+00', '01a2f9eb-b51b-753d-84e7-e21439647fc9', 'scale', '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL);
INSERT INTO wallet_transactions VALUES
	('01a2f9eb-b419-7102-a46d-ddcc99adbf2a', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'topup', 20000, 'bank_transfer', 'done', 'LPT-BM9BVX6C73', NULL, '2080-01-01 03:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, '014', NULL, NULL, NULL),
	('01a2f9eb-b595-74ee-bdcc-916aa0aec364', '2080-01-01 03:00:00+00', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'earning', 2500, 'internal', 'done', 'LPT-9QD9TBQDGM', NULL, '2080-01-01 03:00:00+00', NULL, NULL, '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b607-741c-b67b-5574ec58c518', '2080-01-01 03:00:00+00', '01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 'earning', 29400, 'internal', 'done', 'LPT-QVRSJ8NNNR', NULL, '2080-01-01 03:00:00+00', NULL, NULL, '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b608-704d-9ca4-63f45ec6553c', '2080-01-01 03:00:00+00', '01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 'earning', 2500, 'internal', 'done', 'LPT-PYFY28Q3JV', NULL, '2080-01-01 03:00:00+00', NULL, NULL, '01a2f9eb-b449-7190-b88c-a47e79cc5d1e', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f9eb-b7ba-7216-884a-e5afe9eaa53f', '2080-01-01 03:00:00+00', '01a2f9eb-b407-73ec-a307-e1d023991c29', 'topup', 50000, 'bank_transfer', 'pending', 'LPT-W93MJ4F93Z', '2080-01-02 03:00:00+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '014', '0001112233', 'PT Lipat', NULL);
INSERT INTO wallets VALUES
	('01a2f9eb-b41e-7725-b8ec-9d6e834a56a8', 29400),
	('01a2f9eb-b42b-7681-aa4a-65de48c3dacb', 5000),
	('01a2f9eb-b407-73ec-a307-e1d023991c29', 20000);
