<resources>
    <color name="action">#047857</color>
    <color name="icon_background">#047857</color>
    <color name="page_background">#f7faf8</color>
</resources>
