kind: pest
text:
  en:
    name: Root-knot nematodes
    signs: Stunted plants wilt in moist soil, and their roots carry knobbly swellings that cannot be rubbed off.
    remedy: Remove the roots, add plenty of compost and change to resistant varieties or a dense stand of French marigolds. In hot summers, bake the wetted bed under clear plastic for six weeks.
  es:
    name: Nematodos agalladores
    signs: Las plantas no crecen y se marchitan con la tierra húmeda, y sus raíces tienen nudos que no se desprenden al frotar.
    remedy: Saca las raíces, aporta mucho compost y pasa a variedades resistentes o a una siembra densa de tagetes. En veranos calurosos, solariza la tierra mojada seis semanas bajo plástico transparente.
  fr:
    name: Nématodes à galles
    signs: Des plantes chétives flétrissent en sol humide, et leurs racines portent des renflements qui ne se détachent pas.
    remedy: Retirez les racines, apportez beaucoup de compost et passez à des variétés résistantes ou à un semis dense d'œillets d'Inde. Par été chaud, solarisez la planche mouillée six semaines sous film transparent.
  de:
    name: Wurzelgallenälchen
    signs: Kümmernde Pflanzen welken trotz feuchter Erde, und ihre Wurzeln tragen knotige Gallen, die sich nicht abreiben lassen.
    remedy: Wurzeln entfernen, reichlich Kompost geben und auf resistente Sorten oder dichte Tagetes-Saat wechseln. In heißen Sommern das gewässerte Beet sechs Wochen unter klarer Folie aufheizen.
  pt:
    name: Nematoides-das-galhas
    signs: Plantas raquíticas murcham em terra úmida, e as raízes têm caroços que não saem ao esfregar.
    remedy: Retire as raízes, ponha muito composto e passe a variedades resistentes ou a um plantio denso de cravo-de-defunto. No verão quente, solarize o canteiro molhado por seis semanas sob plástico transparente.
  it:
    name: Nematodi galligeni
    signs: Piante stentate appassiscono in terra umida, e le radici portano galle nodose che non si staccano sfregando.
    remedy: Togliere le radici, dare molto compost e passare a varietà resistenti o a una semina fitta di tagete. Nelle estati calde solarizzare l'aiuola bagnata per sei settimane sotto telo trasparente.
  tr:
    name: Kök-ur nematodları
    signs: Bodur kalan bitkiler nemli toprakta bile solar; köklerinde ovmakla düşmeyen urlar vardır.
    remedy: Kökleri çıkarın, bol kompost verin, dayanıklı çeşide geçin ya da sık kadife çiçeği ekin. Sıcak yazlarda sulanmış toprağı altı hafta şeffaf naylon altında solarize edin.
  ar:
    name: نيماتودا تعقد الجذور
    signs: نباتات متقزمة تذبل رغم رطوبة التربة، وعلى جذورها عقد لا تنفصل بالفرك.
    remedy: أزل الجذور وأكثر من الكمبوست، وازرع أصنافًا مقاومة أو زهرة القطيفة (التاجيتس) بكثافة. في الصيف الحار شمّس الأرض المروية ستة أسابيع تحت بلاستيك شفاف.
