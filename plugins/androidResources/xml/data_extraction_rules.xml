<?xml version="1.0" encoding="utf-8"?>
<!-- Android skips the whole cloud backup above 25 MB. A transfer between devices has no such limit and keeps photos. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="photos" />
    <exclude domain="file" path="widget_images" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="widget_images" />
  </device-transfer>
</data-extraction-rules>
