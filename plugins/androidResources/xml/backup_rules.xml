<?xml version="1.0" encoding="utf-8"?>
<!-- Android skips the whole cloud backup above 25 MB, so photos would cost the user the database's backup. -->
<full-backup-content>
  <exclude domain="file" path="photos" />
  <exclude domain="file" path="widget_images" />
</full-backup-content>
