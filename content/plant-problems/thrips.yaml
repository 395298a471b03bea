kind: pest
text:
  en:
    name: Thrips
    signs: Silvery streaks dotted with black specks mark leaves and petals, and slender insects hide in folds and flowers.
    remedy: Water overhead in dry spells, clear crop remains and watch numbers with blue sticky cards. Predatory mites and pirate bugs control them under cover.
  es:
    name: Trips
    signs: Hojas y pétalos muestran vetas plateadas con puntitos negros, y hay insectos finísimos en pliegues y flores.
    remedy: Riega por aspersión en tiempo seco, retira los restos de cultivo y vigila con trampas azules. En invernadero los controlan ácaros depredadores y chinches Orius.
  fr:
    name: Thrips
    signs: Feuilles et pétales portent des stries argentées ponctuées de noir, et de fins insectes se cachent dans les replis et les fleurs.
    remedy: Arrosez par aspersion en période sèche, enlevez les résidus et surveillez avec des pièges bleus. Sous abri, acariens prédateurs et punaises Orius les contiennent.
  de:
    name: Thripse
    signs: Silbrige Streifen mit schwarzen Kotpünktchen zeichnen Blätter und Blüten, in deren Falten schmale Insekten sitzen.
    remedy: Bei Trockenheit überbrausen, Erntereste räumen und den Befall mit Blautafeln verfolgen. Unter Glas helfen Raubmilben und Blumenwanzen.
  pt:
    name: Tripes
    signs: Folhas e pétalas têm estrias prateadas com pontinhos pretos, e insetos finíssimos se escondem nas dobras e flores.
    remedy: Regue por aspersão no tempo seco, retire os restos da cultura e monitore com armadilhas azuis. Em estufa, ácaros predadores e percevejos Orius os controlam.
  it:
    name: Tripidi
    signs: Foglie e petali mostrano striature argentee con puntini neri, e insetti sottili si nascondono in pieghe e fiori.
    remedy: Irrigare a pioggia nei periodi secchi, togliere i residui e monitorare con trappole blu. In serra li contengono acari predatori e cimici Orius.
  tr:
    name: Trips
    signs: Yaprak ve çiçeklerde kara noktalı gümüşi çizgiler oluşur; ince böcekler kıvrımlara ve çiçek içine saklanır.
    remedy: Kurak dönemde yağmurlama yapın, bitki artıklarını kaldırın, mavi yapışkan tuzakla izleyin. Örtü altında avcı akarlar ve Orius böcekleri onları baskılar.
  ar:
    name: التربس
    signs: خطوط فضية عليها نقاط سوداء في الأوراق والبتلات، وحشرات رفيعة تختبئ في الثنايا والأزهار.
    remedy: اسق بالرش في فترات الجفاف، وأزل بقايا المحصول، وراقبه بمصائد زرقاء لاصقة. تحت الأغطية يكافحه الحلم المفترس وبق الأوريوس.
