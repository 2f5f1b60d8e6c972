<?xml version="1.0" encoding="utf-8"?>
<!-- The store holds recent searches. A direct transfer to a new phone still carries the library. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
    </cloud-backup>
</data-extraction-rules>
