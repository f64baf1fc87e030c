<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the same rules as in data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="SQLite" requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
  <include domain="file" path="files" requireFlags="deviceToDeviceTransfer" />
  <exclude domain="file" path="SQLite/before-migration.db" />
</full-backup-content>
