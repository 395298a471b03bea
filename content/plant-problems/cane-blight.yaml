kind: disease
text:
  en:
    name: Cane blight
    signs: Raspberry and blackberry canes wilt in summer, turning dark and brittle near a wound at the base.
    remedy: Cut diseased canes out at ground level and remove fruited ones promptly. Tie in new growth so that it cannot chafe.
  es:
    name: Tizón de la caña
    signs: Las cañas de frambueso y zarzamora se marchitan en verano, oscuras y quebradizas junto a una herida basal.
    remedy: Corta a ras las cañas enfermas y retira pronto las que ya fructificaron. Ata las nuevas para que no se rocen.
  fr:
    name: Dessèchement des cannes
    signs: Les cannes de framboisier et de ronce fanent en été, sombres et cassantes près d’une blessure à la base.
    remedy: Coupez au ras du sol les cannes malades et celles qui ont fructifié. Palissez les nouvelles pour éviter les frottements.
  de:
    name: Rutenkrankheit
    signs: Himbeer- und Brombeerruten welken im Sommer und werden an einer Wunde am Grund dunkel und brüchig.
    remedy: Kranke Ruten bodeneben schneiden und abgetragene gleich entfernen. Jungruten anbinden, damit sie nicht scheuern.
  pt:
    name: Seca das hastes
    signs: Hastes de framboesa e amora murcham no verão, escuras e quebradiças perto de uma ferida na base.
    remedy: Corte rente as hastes doentes e retire logo as que já produziram. Amarre as novas para que não se esfreguem.
  it:
    name: Cancro dei tralci
    signs: I tralci di lampone e rovo avvizziscono d’estate, scuri e fragili presso una ferita alla base.
    remedy: Taglia raso terra quelli malati e togli presto quelli che hanno fruttificato. Lega i nuovi perché non sfreghino.
  tr:
    name: Sürgün yanıklığı
    signs: Ahududu ve böğürtlen sürgünleri yazın solar, dipteki bir yaranın yanında kararıp gevrekleşir.
    remedy: Hasta sürgünleri dipten kesin, meyve vermiş olanları hemen çıkarın. Yenileri sürtünmeyecek biçimde bağlayın.
  ar:
    name: لفحة القصبات
    signs: تذبل قصبات توت العليق صيفًا وتدكن وتتقصف قرب جرح عند القاعدة.
    remedy: اقطع القصبات المريضة عند سطح الأرض وأزل التي أثمرت سريعًا. اربط النموات الجديدة كي لا تحتك.
