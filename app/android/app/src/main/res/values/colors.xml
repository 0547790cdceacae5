<resources>
    <color name="brand">#303193</color>
    <color name="title">#303193</color>
    <color name="text">#000000</color>
    <color name="secondary">#434752</color>
    <color name="panel">#FFFFFF</color>
    <color name="category_vfr">#17753A</color>
    <color name="category_mvfr">#1F5BD8</color>
    <color name="category_ifr">#D0021B</color>
    <color name="category_lifr">#B0159E</color>
    <color name="category_unknown">#555A67</color>
</resources>
