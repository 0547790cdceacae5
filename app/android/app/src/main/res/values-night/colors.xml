<resources>
    <color name="title">#FFFFFF</color>
    <color name="text">#FFFFFF</color>
    <color name="secondary">#B2B6C2</color>
    <color name="panel">#191B22</color>
</resources>
