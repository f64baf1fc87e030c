<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. What is not included stays on the phone, the sync secrets among it. -->
<data-extraction-rules>
  <!-- Attachments would take the backup past its 25 MB, and then none is made. -->
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="SQLite" />
    <exclude domain="file" path="SQLite/before-migration.db" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="files" />
  </device-transfer>
</data-extraction-rules>
