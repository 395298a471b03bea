kind: disease
text:
  en:
    name: Root rot
    signs: Plants yellow and wilt in moist soil, and their roots are brown and slip apart.
    remedy: Water less and improve drainage with ridges or raised beds. Dig out dead plants and never bury the collar of new ones.
  es:
    name: Podredumbre de raíz
    signs: Las plantas amarillean y se marchitan en suelo húmedo, con raíces pardas que se deshacen.
    remedy: Riega menos y mejora el drenaje con caballones o bancales altos. Arranca las muertas y no entierres el cuello de las nuevas.
  fr:
    name: Pourriture des racines
    signs: Les plantes jaunissent et fanent en sol humide, leurs racines brunes se délitent.
    remedy: Arrosez moins et drainez par des buttes ou des planches surélevées. Arrachez les pieds morts et n’enterrez jamais le collet des nouveaux.
  de:
    name: Wurzelfäule
    signs: Pflanzen vergilben und welken trotz feuchter Erde, die Wurzeln sind braun und zerfallen.
    remedy: Weniger gießen und mit Dämmen oder Hochbeeten für Abzug sorgen. Tote Pflanzen ausgraben und neue nie zu tief setzen.
  pt:
    name: Podridão de raiz
    signs: As plantas amarelam e murcham em solo úmido, com raízes escuras que se desfazem.
    remedy: Regue menos e melhore a drenagem com leiras ou canteiros altos. Arranque as mortas e nunca enterre o colo das novas.
  it:
    name: Marciume radicale
    signs: Le piante ingialliscono e appassiscono in terra umida, con radici brune che si sfaldano.
    remedy: Bagna meno e migliora il drenaggio con baulature o aiuole rialzate. Estirpa le piante morte e non interrare il colletto delle nuove.
  tr:
    name: Kök çürüklüğü
    signs: Bitki nemli toprakta sararıp solar; kökler kahverengidir ve elde dağılır.
    remedy: Sulamayı azaltın, sırt veya yüksek tavayla drenajı düzeltin. Ölenleri sökün, yenilerin kök boğazını gömmeyin.
  ar:
    name: تعفن الجذور
    signs: تصفرّ النباتات وتذبل في تربة رطبة، وجذورها بنية تتفتت باليد.
    remedy: قلّل الري وحسّن الصرف بالخطوط أو الأحواض المرتفعة. اقلع الميت ولا تدفن تاج النباتات الجديدة.
