<resources>
    <color name="action">#86efac</color>
    <color name="page_background">#0f172a</color>
</resources>
