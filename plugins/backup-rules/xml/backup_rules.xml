<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 cannot encrypt a backup with the screen lock, so nothing goes into it. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
  <exclude domain="external" path="." />
</full-backup-content>
